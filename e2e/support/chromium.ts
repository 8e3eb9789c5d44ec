import executablePath from '../../scripts/find-chromium';

/** No name resolves, so the browser reaches loopback and nothing else. */
export const chromiumLaunch = {
  executablePath,
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server', '--disable-quic'],
};
