<!doctype html>
<title>Offline playback</title>
<script type="module" src="./renderOffline.ts"></script>
