package notification

import (
	"strconv"
	"strings"

	"evenkeep/server/api"
	"evenkeep/server/internal/account"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/mail"
)

// text is a title and a body, with placeholders in braces.
type text struct{ title, body string }

var pushTexts = map[api.Locale]map[api.PushKind]text{
	api.LocaleEn: {
		api.PushKindCreate:          {"Chore done", "{partner} logged “{chore}”."},
		api.PushKindEdit:            {"Entry edited", "{partner} edited an entry for “{chore}”."},
		api.PushKindDelete:          {"Entry deleted", "{partner} deleted an entry for “{chore}”."},
		api.PushKindThanks:          {"Thank you!", "{partner} says thanks for “{chore}”."},
		api.PushKindChoreChanged:    {"Do you agree?", "{partner} set the value or rules for “{chore}”."},
		api.PushKindCostChanged:     {"Do you agree?", "{partner} changed the essential costs."},
		api.PushKindSettled:         {"Period settled", "{partner} confirmed the settlement. See how it was split."},
		api.PushKindReopenRequested: {"Correction requested", "{partner} would like to reopen your last settlement."},
		api.PushKindReminder:        {"Time to settle up", "The period has ended. Settle up with {partner} when you have a minute."},
	},
	api.LocaleJa: {
		api.PushKindCreate:          {"家事が記録されました", "{partner}さんが「{chore}」を記録しました。"},
		api.PushKindEdit:            {"記録が編集されました", "{partner}さんが「{chore}」の記録を編集しました。"},
		api.PushKindDelete:          {"記録が削除されました", "{partner}さんが「{chore}」の記録を削除しました。"},
		api.PushKindThanks:          {"ありがとうが届きました", "{partner}さんから「{chore}」にありがとうが届きました。"},
		api.PushKindChoreChanged:    {"内容を確認してください", "{partner}さんが「{chore}」の単価やルールを設定しました。"},
		api.PushKindCostChanged:     {"内容を確認してください", "{partner}さんが必要経費を変更しました。"},
		api.PushKindSettled:         {"精算が確定しました", "{partner}さんが精算を確定しました。結果を確認しましょう。"},
		api.PushKindReopenRequested: {"精算のやり直しの依頼", "{partner}さんが前回の精算のやり直しを希望しています。"},
		api.PushKindReminder:        {"精算の時期です", "期間が終わりました。{partner}さんと精算しましょう。"},
	},
}

var resetMailTexts = map[api.Locale]text{
	api.LocaleEn: {"Your Evenkeep password reset code", `Your code is {code}

Enter it in the Evenkeep app to choose a new password. It works once, within {minutes} minutes.

If you didn't ask for it, you can ignore this email. Your password stays the same.
`},
	api.LocaleJa: {"【Evenkeep】パスワード再設定の確認コード", `確認コード：{code}

Evenkeepアプリにこのコードを入力して、新しいパスワードを設定してください。
コードの有効期限は{minutes}分で、1回のみ使用できます。

お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。
`},
}

func formatPush(locale api.Locale, kind api.PushKind, partnerName, choreName string) (title, message string) {
	template := pushTexts[locale][kind]
	// A Replacer makes one pass, so a placeholder inside a name stays text.
	return template.title, strings.NewReplacer("{partner}", partnerName, "{chore}", choreName).Replace(template.body)
}

func formatResetMail(request event.ResetMail) mail.Message {
	template := resetMailTexts[request.Locale]
	lifetimeMinutes := strconv.Itoa(int(account.ResetCodeLifetime.Minutes()))
	return mail.Message{
		To:      request.Email,
		Subject: template.title,
		Body:    strings.NewReplacer("{code}", request.Code, "{minutes}", lifetimeMinutes).Replace(template.body),
	}
}
