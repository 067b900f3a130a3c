import { rm, truncate, writeFile } from 'node:fs/promises'
import { Actor } from '../support/api'
import { type App, expect, type OpenOptions, test } from '../support/app'
import { chooseFiles, createDocument, createPhoto, createVideo } from '../support/chat'

async function openFiles(openApp: (options: OpenOptions) => Promise<App>) {
  const owner = await Actor.createOwner()
  const project = await owner.createProject('Spring launch')
  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await app.openTab('Files')
  await app.press('Add files')
  return { app, listFiles: () => owner.listItems(`/projects/${project.id}/files`) }
}

test('acceptance check 11: a 250 MB video is refused and no file is created', async ({
  openApp,
}, testInfo) => {
  const path = testInfo.outputPath('video.mp4')
  await writeFile(path, '')
  await truncate(path, 250 * 1024 * 1024)
  const { app, listFiles } = await openFiles(openApp)
  const postedUrls: string[] = []
  app.page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()))

  await chooseFiles(app, 'Photos', path)
  await expect(app.findText('File larger than 200 MB')).toBeVisible()
  await rm(path)
  expect(postedUrls).toEqual([])
  expect(await listFiles()).toEqual([])
})

test('a failed upload is retried into one file', async ({ openApp }) => {
  const { app, listFiles } = await openFiles(openApp)
  await app.page.route('**/content', (route) => route.abort(), { times: 1 })
  await chooseFiles(app, 'Documents', createDocument())
  await app.press('Retry upload of Price list.pdf')
  await expect(app.find('button', 'Actions for Price list.pdf')).toBeVisible()
  expect(await listFiles()).toMatchObject([{ name: 'Price list.pdf', status: 'ready' }])
})

test('a file is renamed, made team only, downloaded and deleted', async ({ openApp }) => {
  const { app, listFiles } = await openFiles(openApp)
  await chooseFiles(app, 'Documents', createDocument())
  await app.press('Actions for Price list.pdf')
  await app.press('Rename')
  await app.fill('File name', 'Q1/Q2 価格')
  await app.press('Save')
  await app.press('Actions for Q1/Q2 価格.pdf')
  await app.press('Make team only')
  await expect.poll(listFiles).toMatchObject([{ name: 'Q1/Q2 価格.pdf', visibility: 'staff_only' }])

  const download = app.page.waitForEvent('download')
  await app.press(/^Q1\/Q2/)
  expect(await (await download).failure()).toBeNull()

  await app.press('Actions for Q1/Q2 価格.pdf')
  await app.press('Delete file')
  await app.press('Delete')
  await expect(app.findText('No files yet')).toBeVisible()
})

test('a double tap zooms a picture in the viewer', async ({ openApp }) => {
  const { app } = await openFiles(openApp)
  await chooseFiles(app, 'Photos', await createPhoto(app))
  await app.press(/^Shelf\.jpg/)
  const picture = app.page.getByAltText('Shelf.jpg').last()
  await expect(picture).toHaveJSProperty('naturalWidth', 390)
  await app.page.mouse.dblclick(195, 400, { delay: 40 })
  await expect.poll(async () => (await picture.boundingBox())?.width).toBeCloseTo(390 * 2.5)
})

test('a video gets a poster and plays in the viewer', async ({ openApp }) => {
  const { app, listFiles } = await openFiles(openApp)
  await chooseFiles(app, 'Photos', await createVideo(app))
  await app.press(/^Walk-through\.webm/)
  await expect(app.page.locator('video')).toHaveJSProperty('ended', true)
  expect(await listFiles()).toMatchObject([{ hasThumbnail: true, width: 300, height: 150 }])
})

test('an avatar is set and removed', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const getAvatarUrl = async () => (await owner.send('GET', '/account')).avatarUrl
  const app = await openApp({ actor: owner })
  await app.openTab('Profile')
  await app.press('Change profile photo')
  await chooseFiles(app, 'Choose a photo', await createPhoto(app))
  await expect(app.find('button', 'Change profile photo').locator('img').last()).toBeVisible()
  await app.press('Change profile photo')
  await app.press('Remove photo')
  await expect.poll(getAvatarUrl).toBeNull()
})
