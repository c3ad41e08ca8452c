import { ReminderSettings } from "@/features/reminders/reminder-settings";
import { Page, PageTitle } from "@/features/shell/page";
import { PageScroll } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";

import { AccountSettings } from "./account-settings";
import { FundSettings, LeaveSettings } from "./plan-settings";

export function SettingsPage() {
  return (
    <Page>
      <PageScroll>
        <PageTitle back title={t("settings.title")} />
        <FundSettings />
        <LeaveSettings />
        <ReminderSettings />
        <AccountSettings />
      </PageScroll>
    </Page>
  );
}
