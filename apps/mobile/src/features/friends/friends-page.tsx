import { Page, PageTitle } from "@/features/shell/page";
import { PageScroll } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";

export function FriendsPage() {
  return (
    <Page>
      <PageScroll>
        <PageTitle title={t("shell.tabs.friends")} />
      </PageScroll>
    </Page>
  );
}
