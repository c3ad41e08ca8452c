import { callRpc } from "./request";

export const registerDevice = (token: string, platform: string) =>
  callRpc("register_device", { push_token: token, platform });

export const forgetDevice = (token: string) => callRpc("forget_device", { push_token: token });
