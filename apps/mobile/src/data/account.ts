import { callRpc } from "./request";

export const renameUser = (name: string) => callRpc("rename_user", { name });
