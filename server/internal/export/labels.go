package export

import "evenkeep/server/api"

// labels is the fixed text of the files in one language.
type labels struct {
	entryHeader      []string
	settlementHeader []string
	states           map[api.SettlementState]string
	formerPartner    string
	jointBudget      string
}

var labelsByLocale = map[api.Locale]labels{
	api.LocaleEn: {
		entryHeader: []string{
			"Done at", "Partner", "Chore", "Quantity", "Value", "Earned", "Currency", "Period start", "Period end",
		},
		settlementHeader: []string{
			"Period start", "Period end", "Status", "Partner", "Take-home income", "Essential costs", "Chore earnings",
			"Household budget", "Share", "Budget items paid", "Paid before correction", "Left to pay", "Currency",
			"Marked paid at", "Confirmed at", "Confirmed by", "Budget items",
		},
		states: map[api.SettlementState]string{
			api.SettlementStateActive:   "Settled",
			api.SettlementStateReopened: "Being corrected",
			api.SettlementStateReplaced: "Replaced",
		},
		formerPartner: "Former partner",
		jointBudget:   "Joint budget",
	},
	api.LocaleJa: {
		entryHeader: []string{
			"日時", "担当", "家事", "回数", "単価", "報酬", "通貨", "期間の開始日", "期間の終了日",
		},
		settlementHeader: []string{
			"期間の開始日", "期間の終了日", "状態", "名前", "手取り収入", "必要経費", "家事の報酬",
			"生活費の合計", "負担額", "立て替え額", "修正前の支払い額", "残りの支払い額", "通貨",
			"支払い日時", "確定日時", "確定した人", "生活費の内訳",
		},
		states: map[api.SettlementState]string{
			api.SettlementStateActive:   "精算済み",
			api.SettlementStateReopened: "修正中",
			api.SettlementStateReplaced: "修正前",
		},
		formerPartner: "以前のパートナー",
		jointBudget:   "共通の家計",
	},
}
