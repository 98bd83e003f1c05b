import { test } from './support'
import { longRecording } from './support/long-recording'
import { fingerOn, untilInkShows, saveNote, storedStrokes } from './support/note'
test('perf', async ({ app }) => {
  test.setTimeout(280000)
  const { recording, files } = longRecording({ durationMs: 5000 })
  const page = await app.open({ deviceScaleFactor: 3, files, library: { recordings: [recording], pins: [{ id: 'p', recordingId: 'lecture' }] } })
  await page.getByTestId('library-row').click(); await app.button('Edit note').click(); await untilInkShows(app)
  const f = await fingerOn(app)
  const s = await app.context.newCDPSession(page); await s.send('Performance.enable', { timeDomain: 'threadTicks' })
  const cpu = async () => (await s.send('Performance.getMetrics')).metrics.find(m => m.name === 'TaskDuration').value * 1000
  const shape = i => { const x = 0.05 + (i * 0.37 % 0.7), y = 0.15 + (i * 0.113 % 0.7); return Array.from({ length: i < 25 || i >= 480 ? 12 : 4 }, (_, k, ) => { const t = k * (i < 25 || i >= 480 ? 1 : 3.6); return [x + t * 0.018, y + 0.08 * Math.sin(t)] }) }
  const cost = []
  for (let i = 0; i < 500; i++) { const a = await cpu(); await f.draw(shape(i)); cost.push(await cpu() - a) }
  const med = v => [...v].sort((a, b) => a - b)[v.length >> 1].toFixed(1)
  console.log('first', cost[0].toFixed(1), 'early', med(cost.slice(5, 25)), 'late', med(cost.slice(480)), '500th', cost[499].toFixed(1))
  let a = await cpu(); await app.button('Undo').click(); console.log('undo', await cpu() - a)
  await app.button('Eraser').click(); a = await cpu(); await f.draw(shape(3)); console.log('erase 12 moves', await cpu() - a)
  a = await cpu(); await saveNote(app); console.log('save', await cpu() - a)
  const [pin] = await app.pins(); const st = await storedStrokes(app, pin); console.log(st.length, JSON.stringify(st).length, (await app.file(pin.drawingUri)).length)
})
