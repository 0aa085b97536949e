/** Ids come from a server, so they are made safe to stand in a path. */
export function pathName(id: string): string {
  return id.replace(/[^\w-]/g, '_');
}
