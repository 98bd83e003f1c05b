import { expect, test } from './support'
import { rowNamed } from './support/library'

const recordings = Array.from({ length: 80 }, (_, index) => ({ id: `r${index}`, title: `Lecture ${index}`, createdAt: 1000 - index }))

test('a row shows its actions to a finger or a mouse, one row at a time, and a swipe never presses', async ({ app }) => {
  const page = await app.open({ library: { recordings } })
  const row = index => rowNamed(app, `Lecture ${index}`)
  const deleteIn = index => row(index).getByRole('button', { name: 'Delete', exact: true })
  await expect(row(0)).toBeVisible()
  await expect(app.button('Delete')).toHaveCount(0)

  await app.swipeLeft(row(0))
  await deleteIn(0).click({ trial: true })

  const { x, y, width, height } = await row(1).boundingBox()
  await page.mouse.move(x + width * 0.7, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 8 })
  await page.mouse.up()
  await deleteIn(1).click({ trial: true })
  await expect(app.button('Delete')).toHaveCount(1)

  await page.mouse.click(x + width * 0.3, y + height / 2)
  await expect(app.button('Delete')).toHaveCount(0)
  await expect(page).not.toHaveURL(/recordings/)

  await app.swipeLeft(row(2))
  await deleteIn(2).click({ trial: true })
  await page.mouse.wheel(0, 9000)
  await expect(row(79)).toBeInViewport()
  await expect(app.button('Delete').and(page.locator(':visible'))).toHaveCount(0)

  await row(79).getByRole('button', { name: /^Lecture 79, / }).press('Enter')
  await expect(page).toHaveURL(/recordings\/r79$/)
})
