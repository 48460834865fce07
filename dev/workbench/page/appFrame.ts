import { handset, type HandsetState } from '../../handset';

export const APP_FRAME = 'rider-app';

function load(url: string): Promise<unknown> {
  const frame = document.getElementById(APP_FRAME) as HTMLIFrameElement;
  return new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    frame.contentWindow?.location.replace(url);
  });
}

/** Kills the app and starts it again. */
export async function restartApp(): Promise<void> {
  await load('/');
}

/** Starts a newly installed app on another handset, in the same place. */
export async function swapHandset(state: Partial<HandsetState> = {}): Promise<void> {
  const kept = { position: handset.get('position'), ...state };
  await load('about:blank');
  // Left online, the last rider would go on getting offers.
  const token = handset.get('token');
  if (token) {
    await fetch('/api/auth/logout', {
      method: 'POST',
      headers: { authorization: `Bearer ${token}` },
    });
  }
  handset.replace(kept);
  await restartApp();
}
