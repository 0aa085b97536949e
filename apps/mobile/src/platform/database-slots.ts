export type ClaimDatabaseFile = (
  fileName: string,
  isAllOnServer: (otherFileName: string) => Promise<boolean>,
) => Promise<void>;

/** A phone has one running app and room for any number of files. */
export const claimDatabaseFile: ClaimDatabaseFile = async () => undefined;
