<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/logo.svg" />
    <title>Privacy · Instep</title>
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <main>
      <a href="/"
        ><img src="/logo.svg" alt="Instep" width="56" height="56"
      /></a>
      <h1>Privacy</h1>
      <p>
        Instep has no adverts and no tracking. You can build and play playlists
        without an account.
      </p>
      <h2>What your account holds</h2>
      <ul>
        <li>Your email address, and your name, height and settings.</li>
        <li>Your playlists, run settings and swing times.</li>
        <li>The rides you import, including their route.</li>
        <li>The workouts you save.</li>
        <li>The songs you choose to keep. Only you can find or play them.</li>
        <li>
          Your taste: the songs and artists you like or block, what Instep found
          in a library you imported, and the songs of your last five playlists.
        </li>
      </ul>
      <h2>Your taste and your library</h2>
      <p>
        Your taste is used only to choose your songs. Without an account it is
        kept on your device, and is sent with each request for a playlist
        without being stored.
      </p>
      <p>
        A library file is read on your device. Only its titles and artists are
        sent, to look them up, and those that Instep doesn't have are discarded.
        You can remove an import, a like or a block in Profile.
      </p>
      <p>
        Songs in My music stay on your device unless you upload them. The title
        and artist of a song that has no tempo yet are sent to look it up, and
        are not stored. Those of a song that you like or block are part of your
        taste. A playlist that you save holds its songs' titles, artists,
        lengths and tempos.
      </p>
      <h2>Camera, motion, microphone and files</h2>
      <p>
        Swing video and the motion of your swings and steps are read on your
        device and never sent. A cadence that you choose to keep is saved with
        your run settings. A recording or a track that you send to find its
        tempo is analysed and discarded.
      </p>
      <h2>What others get</h2>
      <p>
        A share link shows a playlist's name, songs, tempos and hills. It never
        shows who you are, what you like or block, or where you rode, and you
        can turn it off.
      </p>
      <p>
        When you export, the service that you pick gets the playlist's name and
        songs. Instep keeps that connection, encrypted, until you disconnect it.
        Export to YouTube Music uses YouTube API Services, under the
        <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>
        and the
        <a href="https://policies.google.com/privacy">Google Privacy Policy</a>.
      </p>
      <p>
        Some artwork and previews load from the music service that hosts them.
      </p>
      <h2>Deleting it all</h2>
      <p>
        Open Profile and choose <a href="/profile">Delete account</a>. Your data
        and files are removed, and your share links stop working.
      </p>
      <p>
        So that your other devices erase their copies too, Instep keeps one-way
        hashes of your sign-in tokens for up to 180 days. They can't be turned
        back into your name or email address. Hashes that limit sign-in attempts
        expire within a day.
      </p>
      <p>
        Signing out removes your data from that device. If the device can't sync
        at that moment, it keeps the data, hidden, until you sign in there again
        or delete your account.
      </p>
    </main>
  </body>
</html>
