import { Inject, Module, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { ImportsController } from './imports.controller';
import { WorkerPool } from './worker-pool';

/** Long enough for the server's own start to finish first. */
const WARM_UP_DELAY_MS = 1_000;

@Module({
  controllers: [ImportsController],
  providers: [{ provide: WorkerPool, useFactory: () => new WorkerPool() }],
})
export class ImportsModule implements OnModuleInit, OnModuleDestroy {
  constructor(@Inject(WorkerPool) private readonly workers: WorkerPool) {}

  onModuleInit(): void {
    setTimeout(() => this.workers.warmUp(), WARM_UP_DELAY_MS).unref();
  }

  onModuleDestroy(): void {
    this.workers.close();
  }
}
