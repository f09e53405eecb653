import type { Dependencies } from "@meumocho/server/dependencies";
import type { JobRunner } from "@meumocho/server/jobs/jobRunner";

import type { FakeProvider } from "../../test/fakes/paymentProvider/state";
import type { FakeClock } from "./fakeClock";
import type { FakePushSender } from "./fakePushSender";
import type { FakeSmtpServer } from "./fakeSmtpServer";

export interface DevServer {
  url: string;
  clock: FakeClock;
  dependencies: Dependencies;
  jobRunner: JobRunner;
  provider: FakeProvider;
  pushSender: FakePushSender;
  smtpServer: FakeSmtpServer;
  stop(): Promise<void>;
}
