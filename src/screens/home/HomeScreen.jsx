import { useNavigation } from "@react-navigation/native";
import { CardList } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { QuoteRow } from "../../components/QuoteRow";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { countOpenQuotes, listQuotes } from "../../db/quoteLists";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useToday } from "../../state/useToday";
import { BackupReminder } from "../backup/BackupReminder";
import { PriceReminder } from "../priceList/PriceReminder";
import { NewQuoteBar } from "../quotes/NewQuoteBar";
import { NoQuotes } from "../quotes/NoQuotes";
import { FollowUpCard } from "./FollowUpCard";
import { HomeHeader } from "./HomeHeader";
import { CountTiles, ShortcutTiles } from "./HomeTiles";

const MAX_FOLLOW_UPS = 3;
const MAX_RECENT_QUOTES = 6;

async function loadOverview(db, today) {
  const counts = await countOpenQuotes(db, today);
  const expiredQuotes = await listQuotes(db, { status: "expired", today, limit: MAX_FOLLOW_UPS });
  const latestQuotes = await listQuotes(db, { limit: MAX_RECENT_QUOTES + expiredQuotes.length });
  const expiredIds = expiredQuotes.map((quote) => quote.id);
  const recentQuotes = latestQuotes.filter((quote) => !expiredIds.includes(quote.id)).slice(0, MAX_RECENT_QUOTES);
  return { counts, expiredQuotes, recentQuotes, isEmpty: latestQuotes.length === 0 };
}

function QuoteSections({ counts, expiredQuotes, recentQuotes, isEmpty }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  if (isEmpty) return <NoQuotes />;

  const showExpiredAction = {
    label: t("home.allExpired", { total: counts.expired }),
    onPress: () => navigation.navigate("Quotes", { status: "expired" }),
  };
  const showAllAction = { label: t("quotes.all"), onPress: () => navigation.navigate("Quotes") };
  return (
    <>
      {expiredQuotes.length > 0 && (
        <Section title={t("home.followUps")} action={counts.expired > expiredQuotes.length && showExpiredAction}>
          {expiredQuotes.map((quote) => (
            <FollowUpCard key={quote.id} quote={quote} />
          ))}
        </Section>
      )}
      {recentQuotes.length > 0 && (
        <Section title={t("home.recent")} action={showAllAction}>
          <CardList>
            {recentQuotes.map((quote) => (
              <QuoteRow key={quote.id} quote={quote} />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

export function HomeScreen() {
  const overview = useDatabaseQuery(loadOverview, useToday());
  return (
    <Screen header={<HomeHeader />} footer={<NewQuoteBar />}>
      {!overview.data?.isEmpty && <CountTiles counts={overview.data?.counts} />}
      <ShortcutTiles />
      <PriceReminder />
      <BackupReminder />
      {overview.data ? <QuoteSections {...overview.data} /> : <QueryState query={overview} />}
    </Screen>
  );
}
