import { Page, PageTitle } from "@/features/shell/page";
import { PageScroll } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";

export function HistoryPage() {
  return (
    <Page>
      <PageScroll>
        <PageTitle title={t("shell.tabs.history")} />
      </PageScroll>
    </Page>
  );
}
