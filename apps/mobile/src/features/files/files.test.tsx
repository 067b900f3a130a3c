import { act, screen, waitFor } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'
import { buildFile } from '../../../dev/testing/chat-rows'
import { createApi } from '../../../dev/testing/create-api'
import { buildLocalFile, createFakeFiles } from '../../../dev/testing/fake-files'
import { press, renderApp } from '../../../dev/testing/render-app'
import { buildProject } from '../../../dev/testing/rows'
import { PermissionDeniedError } from '../../services/files'
import { useSessionStore } from '../../stores/session'
import { formatFileSize, getSafeFileName } from './file'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

async function openFiles(pickedFiles = [], rows = []) {
  const api = createApi()
  api.addRows('projects', buildProject())
  api.addRows('files', ...rows)
  api.setResponse('post', '/files', ({ body }) => buildFile(body))
  const files = createFakeFiles(pickedFiles)
  for (const name of Object.keys(files)) jest.spyOn(files, name)
  const app = await renderApp({ api, services: { files } })
  await press('Projects', 'tab')
  await press(/Spring launch/)
  await press('Files', 'tab')
  return { ...app, files }
}

async function pickFrom(source) {
  await press('Add files')
  await press(source)
}

const listCreatedFiles = (api) => api.listRequests('post', '/files').map(({ body }) => body)

it('uploads a HEIC photo as its re-encoded JPEG', async () => {
  const { api, files } = await openFiles([
    buildLocalFile({ name: 'IMG_1.HEIC', mimeType: 'image/heic' }),
  ])
  await pickFrom('Photos')
  await waitFor(() => expect(files.uploadFile).toHaveBeenCalled())
  expect(files.uploadFile.mock.calls[0][0].uri).toBe('file:///cache/encoded')
  expect(listCreatedFiles(api)).toMatchObject([{ name: 'IMG_1.jpg', mimeType: 'image/jpeg' }])
})

it('uploads a poster after a video', async () => {
  const { files } = await openFiles([buildLocalFile({ mimeType: 'video/mp4' })])
  await pickFrom('Photos')
  await waitFor(() => expect(files.uploadFile).toHaveBeenCalledTimes(2))
  expect(files.uploadFile.mock.calls[1][1].uri).toMatch(/\/thumbnail$/)
})

it('accepts exactly 200 MB and refuses one byte more', async () => {
  const { api } = await openFiles(
    [209_715_200, 209_715_201].map((sizeBytes) => buildLocalFile({ sizeBytes })),
  )
  await pickFrom('Documents')
  await screen.findByText('File larger than 200 MB')
  expect(listCreatedFiles(api)).toMatchObject([{ sizeBytes: 209_715_200 }])
})

it('aborts a cancelled upload and deletes its row', async () => {
  const { api, files } = await openFiles([buildLocalFile()])
  files.uploadFile.mockReturnValue(new Promise(() => undefined))
  await pickFrom('Documents')
  await waitFor(() => expect(files.uploadFile).toHaveBeenCalled())
  await press('Cancel upload of Price list.pdf')
  expect(files.uploadFile.mock.calls[0][2].signal.aborted).toBe(true)
  expect(api.listRequests('delete', '/files/{id}')).toHaveLength(1)
})

it('links to Settings when the camera is denied', async () => {
  const { files } = await openFiles()
  files.pickFiles.mockRejectedValue(new PermissionDeniedError())
  await pickFrom('Camera')
  await press('Open Settings')
  expect(openSettings).toHaveBeenCalled()
})

it('says why nothing can be uploaded offline', async () => {
  const { setOnline } = await openFiles()
  await setOnline(false)
  await press('Add files')
  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen()
})

it('shares a document under a safe name', async () => {
  const { files } = await openFiles([], [buildFile({ name: '../Q1/Q2.pdf' })])
  await press(/^\.\.\/Q1/)
  expect(files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: '_Q1_Q2.pdf' }))
})

it('erases local copies when the session ends', async () => {
  const { files } = await openFiles()
  files.eraseLocalFiles.mockClear()
  await act(async () => useSessionStore.setState({ session: null }))
  expect(files.eraseLocalFiles).toHaveBeenCalled()
})

it.each([
  ['a"b\nc#1.txt', 'a_b_c_1.txt'],
  ['..', 'File'],
  [`${'価'.repeat(120)}.pdf`, `${'価'.repeat(56)}.pdf`],
])('makes the file name %j safe', (name, expected) => {
  expect(getSafeFileName(name)).toBe(expected)
})

it.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [209_715_200, '200 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected)
})
