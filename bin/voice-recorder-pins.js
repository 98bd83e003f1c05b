#!/usr/bin/env node
// Serves the browser build on loopback, with a media store beside it.
const fs = require('node:fs')
const path = require('node:path')
const express = require('express')
const { serve } = require('../server/serve')

const DIST = path.join(__dirname, '..', 'dist')

if (!fs.existsSync(path.join(DIST, 'index.html'))) {
  console.error('The app has not been built. Run "npm run build" first.')
  process.exit(1)
}

serve({
  title: 'Voice Recorder Pins',
  usualPort: 8080,
  routes: express.Router()
    .get('/config.json', (request, response) => response.json({ mediaStoreUrl: '.' }))
    .use(express.static(DIST))
})
