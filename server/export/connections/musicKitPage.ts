import escapeHtml from 'escape-html';

const SCRIPT = `
  const message = document.getElementById('message');
  const connectButton = document.getElementById('connect');
  const cancelButton = document.getElementById('cancel');

  async function submitToken(musicUserToken) {
    const response = await fetch(location.pathname, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ state: location.hash.slice(1), musicUserToken }),
    });
    if (!response.ok) {
      throw new Error('token submission returned status ' + response.status);
    }
    const { redirectUrl } = await response.json();
    // A browser may open the app only in response to a tap.
    connectButton.hidden = true;
    message.textContent = 'You can go back to Instep now.';
    cancelButton.textContent = 'Back to Instep';
    cancelButton.onclick = () => location.replace(redirectUrl);
    location.replace(redirectUrl);
  }

  function showFailure() {
    message.textContent = "Apple Music didn't connect. Check your subscription, allow pop-ups and try again.";
  }

  function showLoadFailure() {
    message.textContent = "Apple Music isn't answering. Reload this page to try again.";
  }

  async function configureMusicKit() {
    await MusicKit.configure({ developerToken: document.body.dataset.developerToken, app: { name: 'Instep' } });
    connectButton.disabled = false;
  }

  connectButton.onclick = () => MusicKit.getInstance().authorize().then(submitToken).catch(showFailure);
  cancelButton.onclick = () => submitToken('').catch(showFailure);
  document.addEventListener('musickitloaded', () => configureMusicKit().catch(showLoadFailure));
  document.addEventListener('error', event => event.target.id === 'music-kit' && showLoadFailure(), true);
`;

interface MusicKitPageValues {
  developerToken: string;
  scriptUrl: string;
  scriptNonce: string;
}

/** Apple Music has no OAuth flow: MusicKit JS obtains the user's token on a page of the developer's own. */
export function renderMusicKitPage({
  developerToken,
  scriptUrl,
  scriptNonce,
}: MusicKitPageValues): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#000000">
  <title>Connect Apple Music · Instep</title>
  <link rel="icon" href="/logo.svg">
  <link rel="stylesheet" href="/page.css">
</head>
<body data-developer-token="${escapeHtml(developerToken)}">
  <main class="prompt">
    <header>
      <img src="/logo.svg" alt="" width="76" height="76">
      <h1>Connect Apple Music</h1>
      <p id="message" role="status">Instep adds the playlists you export to your library. You need an Apple Music subscription.</p>
    </header>
    <button id="connect" class="primary" disabled>Continue</button>
    <button id="cancel">Cancel</button>
  </main>
  <script nonce="${scriptNonce}">${SCRIPT}</script>
  <script id="music-kit" src="${escapeHtml(scriptUrl)}" async></script>
</body>
</html>`;
}
