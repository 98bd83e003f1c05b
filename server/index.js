const { serve } = require('./serve')

serve({ title: 'The media store', host: process.env.MEDIA_HOST || undefined, usualPort: 8090 })
