// The browser preview: the same <App>, with the browser in place of the phone's services.
import { registerRootComponent } from 'expo'
import { App } from '../src/app'
import './preview/note-inputs'
import { previewServices } from './preview/services'

registerRootComponent(() => <App services={previewServices} />)
