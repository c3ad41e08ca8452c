// A page that is closed does no work.
export function defineBackgroundRefresh() {}

export async function switchBackgroundRefresh() {}
