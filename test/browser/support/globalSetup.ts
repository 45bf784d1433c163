import { exportWebBuild } from '../../support/webBuild';

const prepareWebBuild = async (): Promise<void> => {
  if (!process.env.REUSE_WEB_BUILD) {
    await exportWebBuild();
  }
};

export default prepareWebBuild;
