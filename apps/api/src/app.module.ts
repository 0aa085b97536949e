import { Module, type DynamicModule } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { CONNECTION, DATABASE, type Connection } from './db/database';
import { Deletions } from './deletions';
import { HealthController } from './http/health.controller';
import { ImportsModule } from './imports/imports.module';
import { MeetsModule } from './meets/meets.module';
import { SETTINGS, type Settings } from './settings';
import { SyncModule } from './sync/sync.module';
import { VideosModule } from './videos/videos.module';

@Module({
  imports: [AccountsModule, SyncModule, ImportsModule, VideosModule, MeetsModule],
  controllers: [HealthController],
})
export class AppModule {
  /** Every module can inject what is provided here. */
  static using(settings: Settings, connection: Connection): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: CONNECTION, useValue: connection },
      { provide: DATABASE, useValue: connection.db },
      Deletions,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
