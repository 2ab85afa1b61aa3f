import { AppError, getUserMessage } from '@/domain/errors';

import { createRpcChannel, type RpcChannel } from './rpcChannel';

function connectChannels<Api extends object>(api: Api) {
  const server = createRpcChannel(api, (frame) => client.receiveFrame(frame));
  const client: RpcChannel<Api> = createRpcChannel<Api>({}, server.receiveFrame);
  return client;
}

it('returns the result of a remote function', async () => {
  const client = connectChannels({ addOne: (value: number) => value + 1 });
  expect(await client.callRemote('addOne', 2)).toBe(3);
});

it('keeps the code and parameters of a remote AppError', async () => {
  const error = new AppError('httpError', 'statusCode 404', { statusCode: 404 });
  const client = connectChannels({ loadPage: () => Promise.reject(error) });
  expect(await client.callRemote('loadPage').catch(getUserMessage)).toContain('404');
});

it('reports any other remote error as unexpected', async () => {
  const client = connectChannels({ loadPage: () => Promise.reject(new TypeError('url is null')) });
  await expect(client.callRemote('loadPage')).rejects.toMatchObject({
    code: 'unexpected',
    message: 'TypeError: url is null',
  });
});

it.each(['{not json', 'null', '{"t":"s","i":"unknown","r":0}'])(
  'completes a call after the foreign message %s',
  async (message) => {
    const client = connectChannels({ getTitle: () => 'Title' });
    const result = client.callRemote('getTitle');
    client.receiveFrame(`pagefold:a:last:${message}`);
    expect(await result).toBe('Title');
  },
);
