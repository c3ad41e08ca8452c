export const settings = { name: "Name" } as const;
