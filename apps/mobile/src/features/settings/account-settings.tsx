import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";
import { useAppDispatch, useOffline, usePlan } from "@/store/hooks";
import { signOut } from "@/store/session";
import { Button } from "@/ui/button";
import { Row } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { SPACE } from "@/ui/tokens";

import { SettingRow } from "./setting-row";

export function AccountSettings() {
  const { name, email } = usePlan().profile;
  const offline = useOffline();
  return (
    <>
      <SectionHeading title={t("settings.account")} />
      <SettingRow glyph={UserRound} to="/edit-name" title={t("settings.name")} detail={name} />
      <SettingRow
        glyph={KeyRound}
        to="/edit-password"
        title={t("signIn.password")}
        detail={t("settings.password.forEmail", { email })}
      />
      <SettingRow glyph={Info} to="/about" title={t("about.link")} disabled={false} />
      <Row gap="sm" wrap style={styles.buttons}>
        <Button
          kind="danger"
          glyph={Trash}
          label={t("settings.deletion.title")}
          disabled={offline}
          onPress={() => router.push("/delete-account")}
        />
        <SignOutControl />
      </Row>
    </>
  );
}

function SignOutControl() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [busy, setBusy] = useState(false);
  const label = t("common.signOut");

  async function confirm() {
    const sure = await ask({
      title: t("settings.signOut.title"),
      message: t(offline ? "settings.signOut.offline" : "settings.signOut.message"),
      choices: [{ label, answer: true }],
    });
    if (!sure) return;
    setBusy(true);
    await dispatch(signOut());
  }

  return (
    <Button
      grow
      kind="outline"
      glyph={LogOut}
      label={label}
      busy={busy}
      disabled={busy}
      onPress={confirm}
    />
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACE.xl } });
