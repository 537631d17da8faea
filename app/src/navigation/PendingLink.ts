import { Linking } from 'react-native';

/**
 * The link that launched the app, or a later one that no screen could open yet, such as an invite
 * that arrives before sign-up. It outlives the navigator, which remounts with each user.
 */
export class PendingLink {
  /** Undefined stands for the launch link, which the OS would report to every new navigator. */
  private url: string | null | undefined;

  /** Keeps each incoming link, until the result is called. */
  startRecording(): () => void {
    const subscription = Linking.addEventListener('url', ({ url }) => (this.url = url));
    return () => subscription.remove();
  }

  /** Returns the link to its first caller only. */
  async takeUrl(): Promise<string | null> {
    const { url } = this;
    this.url = null;
    return url === undefined ? Linking.getInitialURL() : url;
  }
}
