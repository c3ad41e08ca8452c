import { callFunction, callRpc } from "./request";

export interface LinkSharer {
  name: string;
  ownLink: boolean;
  alreadyFriends: boolean;
}

export const previewFriendLink = (token: string) =>
  callRpc("preview_friend_link", { token }) as Promise<LinkSharer>;

export const addFriend = (token: string) => callFunction("add-friend", { token });

export const endFriendship = (friendId: string) =>
  callRpc("end_friendship", { friend_id: friendId });

export const replaceFriendLink = (token: string) => callRpc("replace_friend_link", { token });
