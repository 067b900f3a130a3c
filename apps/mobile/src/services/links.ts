export type IncomingLinks = {
  /** The URL that started the app, if any. */
  getInitialUrl(): Promise<string | null>
  /** Reports each URL that is opened while the app runs. */
  subscribe(listener: (url: string) => void): () => void
}

/** Offers `text` to other apps. Cancelling is not an error. */
export type ShareText = (text: string) => Promise<void>
