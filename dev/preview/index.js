import {fromByteArray} from 'base64-js';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import {createBrowserServices} from '../services/browser';
import {seedState} from '../testing/seedState';

// ?apiUrl=<url> selects the server, ?sample shares the sample song with the
// app, and ?manual waits for a call to preview.startApp().
const parameters = new URLSearchParams(location.search);
const services = createBrowserServices({
  apiUrl: parameters.get('apiUrl') ?? undefined,
});

function startApp() {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
}

async function shareSampleSong() {
  const response = await fetch('/sample/song.m4a');
  const base64 = fromByteArray(new Uint8Array(await response.arrayBuffer()));
  await services.incomingFiles.simulateShare({name: 'Orphanage.m4a', base64});
}

window.preview = {
  services,
  startApp,
  seedState: seed => seedState(services, seed),
};

if (!parameters.has('manual')) {
  startApp();
}
if (parameters.has('sample')) {
  shareSampleSong();
}
