import type { IncomingLinks } from '../../src/services/links'

export class FakeIncomingLinks implements IncomingLinks {
  private readonly listeners = new Set<(url: string) => void>()

  constructor(private readonly initialUrl: string | null = null) {}

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url)
  }
}
