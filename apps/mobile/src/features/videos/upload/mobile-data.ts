import { readLocal, type Orm } from '@/db';

/** A data plan belongs to one phone, so this choice does not sync. */
export const MOBILE_DATA_KEY = 'uploadOnMobileData';

export async function isMobileDataAllowed(orm: Orm): Promise<boolean> {
  return (await readLocal<boolean>(orm, MOBILE_DATA_KEY)) ?? false;
}
