package export

import (
	"context"
	"embed"
	"html/template"
	"io"
	"slices"

	"github.com/samber/lo"

	"threefold/server/api"
)

//go:embed journal.html.tmpl journal.css
var templateFiles embed.FS

var emojiByEmotion = map[api.Emotion]string{
	api.EmotionJoyful:   "😊",
	api.EmotionCalm:     "😌",
	api.EmotionGrateful: "🥰",
	api.EmotionHopeful:  "🤗",
	api.EmotionTired:    "🥱",
	api.EmotionSad:      "😢",
	api.EmotionAnxious:  "😰",
}

var pageTemplates = template.Must(template.New("page").
	Funcs(template.FuncMap{"getEmoji": func(emotion api.Emotion) string { return emojiByEmotion[emotion] }}).
	ParseFS(templateFiles, "*"))

func writeHTML(ctx context.Context, output io.Writer, source *journal) error {
	dates, err := source.service.Entries.ListDates(ctx, source.user.ID)
	if err != nil {
		return err
	}
	years := lo.UniqMap(dates.Results, func(date api.EntryDate, _ int) int { return date.Year() })
	slices.SortFunc(years, func(a, b int) int { return b - a })
	cover := map[string]any{"User": source.user, "EntryCount": len(dates.Results), "Years": years}
	if err := pageTemplates.ExecuteTemplate(output, "cover", cover); err != nil {
		return err
	}

	var previousDate *api.EntryDate
	err = source.visitEntries(ctx, func(record entryRecord) error {
		startsYear := previousDate == nil || previousDate.Year() != record.Date.Year()
		startsMonth := startsYear || previousDate.Month() != record.Date.Month()
		previousDate = &record.Date
		return pageTemplates.ExecuteTemplate(output, "entry",
			map[string]any{"Entry": record, "StartsYear": startsYear, "StartsMonth": startsMonth})
	})
	if err != nil {
		return err
	}
	return pageTemplates.ExecuteTemplate(output, "footer", source.exportedAt)
}
