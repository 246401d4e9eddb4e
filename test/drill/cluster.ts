import { addHours } from 'date-fns/addHours';
import { forkInstance } from '../support/fork-instance.ts';

/** Two forked instances on one database, with a shared clock. */
export async function startCluster(server) {
  const { smtpUrl } = server.inbox;
  const cluster = { killCount: 0, crashCount: 0 };

  async function startInstance() {
    const instance = await forkInstance(server, smtpUrl);
    void instance.exited.then((signal) => {
      if (signal !== 'SIGKILL') cluster.crashCount++;
    });
    return instance;
  }

  cluster.instances = await Promise.all([startInstance(), startInstance()]);

  cluster.restartInstance = async (index) => {
    await cluster.instances[index].kill();
    cluster.killCount++;
    cluster.instances[index] = await startInstance();
  };

  cluster.advanceDays = async (dayCount) => {
    const now = addHours(server.clock.now(), 24 * dayCount);
    await Promise.all(cluster.instances.map((instance) => instance.runCommand('setTime', now)));
    server.clock.setTime(now);
  };
  return cluster;
}
