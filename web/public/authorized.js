// Posts the redirect URL to web/authBrowser.ts, in the window that started the flow.
new window.BroadcastChannel('instep-authorization').postMessage(
  window.location.href,
);
window.close();
