import { exportWebBuild } from '../../support/webBuild';

const prepareWebBuild = async (): Promise<void> => {
  if (!process.env.REUSE_WEB_BUILD) {
    // Minifying takes much of the build's time, and only the benchmarks need it.
    await exportWebBuild({ isMinified: false });
  }
};

export default prepareWebBuild;
