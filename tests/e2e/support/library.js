/** The Library's row with that title or name. */
export const rowNamed = (app, name) => app.page.getByTestId('library-row').filter({ has: app.page.getByText(name, { exact: true }) })

/** Chooses Rename, Move or Delete for a row, without a swipe. */
export async function actOn (app, name, action) {
  await app.button(`Actions for ${name}`).click()
  await app.button(action).click()
}
