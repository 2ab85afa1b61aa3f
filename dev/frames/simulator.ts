// The script of public/index.html: controls for what happens to a phone outside the app.
import type { IncomingShare } from '@/adapters/deviceApis';

import { FIXTURE_URLS } from '../sites/fixtureUrls';
import { callServer, uploadFile } from '../standIns/callServer';

function getInput(id: string): HTMLInputElement {
  const element = document.getElementById(id);
  if (!(element instanceof HTMLInputElement))
    throw new Error(`index.html has no input with id ${id}`);
  return element;
}

async function deliverShare(share: IncomingShare): Promise<void> {
  await callServer('queueShare', share);
  window.frames[0]?.dispatchEvent(new Event('incomingshare'));
}

function connectTextSharing(): void {
  const input = getInput('shared-text');
  input.value = FIXTURE_URLS.article;
  input.list?.append(...Object.entries(FIXTURE_URLS).map(([name, url]) => new Option(name, url)));
  input.form?.addEventListener('submit', (event) => {
    event.preventDefault();
    void deliverShare({ type: 'text', text: input.value });
  });
}

async function shareChosenFile(input: HTMLInputElement): Promise<void> {
  const file = input.files?.[0];
  if (!file) return;
  const uri = await uploadFile(
    file,
    `incoming/${crypto.randomUUID()}/${encodeURIComponent(file.name)}`,
  );
  input.value = '';
  await deliverShare({ type: 'file', uri });
}

async function connectSwitches(): Promise<void> {
  const airplaneMode = getInput('airplane-mode');
  airplaneMode.checked = !(await callServer('isOnline'));
  airplaneMode.onchange = () => callServer('setAirplaneMode', airplaneMode.checked);

  const diskFull = getInput('disk-full');
  diskFull.checked = (await callServer('getFreeSpace')) === 0;
  diskFull.onchange = () => callServer('setDiskFull', diskFull.checked);
}

const fileInput = getInput('shared-file');
fileInput.onchange = () => shareChosenFile(fileInput);
connectTextSharing();
void connectSwitches();
