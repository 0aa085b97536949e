import { Controller, Get, Inject, Param, Query } from '@nestjs/common';
import {
  entryQuerySchema,
  meetIdSchema,
  meetQuerySchema,
  type Meet,
  type MeetEntry,
  type MeetPage,
} from '@powerlog/shared/meets';
import { parseInput } from '../http/refusals';
import { MeetsService } from './meets.service';

type QueryString = Record<string, unknown>;

/** `?status=&q=` asks for no filter, as a form with empty fields does. */
function filledIn(query: QueryString): QueryString {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

@Controller('meets')
export class MeetsController {
  constructor(@Inject(MeetsService) private readonly meets: MeetsService) {}

  @Get()
  list(@Query() query: QueryString): Promise<MeetPage> {
    return this.meets.list(parseInput(meetQuerySchema, filledIn(query)));
  }

  @Get('federations')
  async federations(@Query() query: QueryString): Promise<{ federations: string[] }> {
    const { status } = parseInput(meetQuerySchema, filledIn(query));
    return { federations: await this.meets.federations(status) };
  }

  @Get(':id')
  find(@Param('id') id: string): Promise<Meet> {
    return this.meets.find(parseInput(meetIdSchema, id));
  }

  @Get(':id/entries')
  async entries(
    @Param('id') id: string,
    @Query() query: QueryString,
  ): Promise<{ entries: MeetEntry[] }> {
    const wanted = parseInput(entryQuerySchema, filledIn(query));
    // In a query string a bare plus is a space, so "120+" arrives as "120 ".
    const weightClass = wanted.weightClass?.replace(/ $/, '+');
    return {
      entries: await this.meets.entries(parseInput(meetIdSchema, id), { ...wanted, weightClass }),
    };
  }
}
