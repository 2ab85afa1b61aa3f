import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { readUri } from '@test/support/engineTest';
import { expect, test as importTest } from '@test/support/importTest';
import { readPdf } from '@test/support/readPdf';

import { runConversionJob } from '../../../dev/node/convertSource';

interface Listener {
  origin: string;
  connectionCount: number;
}

const test = importTest.extend<{ listener: Listener }>({
  listener: async ({}, provideFixture) => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const listener = { origin: `http://127.0.0.1:${port}`, connectionCount: 0 };
    server.on('connection', (socket) => {
      listener.connectionCount += 1;
      socket.destroy();
    });
    await provideFixture(listener);
    server.close();
  },
});

function createRemoteMarkup(origin: string): string {
  return `<script src="${origin}/before-head.js"></script>
    <html style="background: url(${origin}/root.png)"><head>
    <meta http-equiv="refresh" content="0; url=${origin}/refresh">
    <link rel="preconnect" href="${origin}">
    <link rel="stylesheet" href="${origin}/style.css">
    <style>@import "${origin}/import.css";</style>
    </head><h1>Local text</h1>
    <img src="${origin}/image.png"><img src="${origin}/image.png" srcset="${origin}/large.png 2x">
    <iframe src="${origin}/frame"></iframe>
    <iframe srcdoc="<iframe src='${origin}/nested-frame'></iframe>"></iframe>
    <div><template shadowrootmode="closed"><iframe src="${origin}/shadow"></iframe></template></div>
    <object data="${origin}/object"></object><video src="${origin}/video.mp4"></video>`;
}

function createRemoteScript(origin: string): string {
  return `<h1>Local text</h1><form action="${origin}/form"></form><div></div><script>
    const url = '${origin}/resource';
    const appendElement = (name, properties) =>
      document.body.appendChild(Object.assign(document.createElement(name), properties));
    fetch(url).catch(() => {});
    navigator.sendBeacon(url);
    new WebSocket(url.replace('http', 'ws'));
    appendElement('img', { src: url });
    appendElement('script', { src: url });
    appendElement('iframe', { src: url });
    appendElement('iframe').setAttribute('src', url);
    appendElement('object', { data: url });
    appendElement('link', { rel: 'preconnect', href: url });
    appendElement('meta', { httpEquiv: 'refresh', content: '0; url=' + url });
    document.querySelector('div').innerHTML = '<iframe src="' + url + '"></iframe>';
    document.write('<link rel="preconnect" href="' + url + '">');
    window.onload = () => {
      window.open(url);
      document.forms[0].submit();
      location.href = url;
    };
  </script>`;
}

for (const [title, createHtml] of [
  ['remote images, frames, scripts and a meta refresh', createRemoteMarkup],
  ['a script that adds remote content and navigates', createRemoteScript],
] as const) {
  test(`converting a file with ${title} opens no connection`, async ({
    services,
    preview,
    listener,
    createImportJob,
  }) => {
    const job = await createImportJob('page.html', createHtml(listener.origin));
    const { document } = await runConversionJob(services, preview, job, {});

    const pdf = await readPdf(await readUri(services.files.getDocumentUri(document)));
    expect(pdf.text).toContain('Local text');
    expect(listener.connectionCount).toBe(0);
  });
}

test('the listener counts the connections of a file that was not prepared', async ({
  preview,
  listener,
  writeInputFile,
}) => {
  const uri = await writeInputFile('page.html', `<img src="${listener.origin}/image.png">`);
  await preview.loadPage({ uri, contentType: 'localPage' });
  await expect.poll(() => listener.connectionCount).toBeGreaterThan(0);
});

test('counts each online resource once', async ({ previewFile, listener }) => {
  const source = await previewFile('page.html', createRemoteMarkup(listener.origin));
  expect(source.blockedResourceCount).toBe(10);
});

test('places the policy before every element of the file', async ({ previewFile }) => {
  const { uri } = await previewFile('page.html', '<!-- <head> --><script></script><head><p>Text');
  expect(String(await readUri(uri))).toMatch(
    /^\uFEFF<html><head><meta http-equiv="Content-Security-Policy"/,
  );
});
