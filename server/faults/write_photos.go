package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

const photoChunkCount = 3

var createPhoto = sync.OnceValue(func() []byte {
	var encoded bytes.Buffer
	lo.Must0(jpeg.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, 160, 120)), nil))
	return encoded.Bytes()
})

// photoWriter uploads a photo in chunks and attaches it to a new entry.
type photoWriter struct {
	author *device
}

func (w photoWriter) sendWrite(ctx context.Context, index int) error {
	_, err := postPhoto(ctx, w.author, index)
	return err
}

// listStoredTexts also downloads and decodes each photo.
func (w photoWriter) listStoredTexts(ctx context.Context) ([]string, error) {
	entries, err := listEntries(ctx, w.author, "from="+formatDate(firstPhotoEntryYear, 0))
	if err != nil {
		return nil, err
	}
	return lo.MapErr(entries, func(entry api.Entry, _ int) (string, error) {
		if len(entry.Media) != 1 {
			return "", fmt.Errorf("entry id=%s has %d media, expected 1", entry.ID, len(entry.Media))
		}
		content, err := w.author.sendWithRetries(ctx, buildGetRequest(entry.Media[0].URL))
		if err == nil {
			_, err = jpeg.Decode(bytes.NewReader(content))
		}
		return entry.Items[0], err
	})
}

func postPhoto(ctx context.Context, author *device, index int) (api.Entry, error) {
	photo, err := uploadPhoto(ctx, author)
	if err != nil {
		return api.Entry{}, err
	}
	save := api.SaveEntryRequest{Items: []string{formatText(author, index)}, MediaIds: &[]uuid.UUID{photo.ID}}
	return fetchJSON[api.Entry](ctx, author, buildSaveRequest(formatDate(firstPhotoEntryYear, index), save))
}

// uploadPhoto continues from the offset that the server reports, as the app does.
func uploadPhoto(ctx context.Context, owner *device) (photo api.Media, err error) {
	for clientID := uuid.New(); photo.Status != api.MediaStatusReady; {
		photo, err = fetchJSON[api.Media](ctx, owner, buildChunkRequest(clientID, int(photo.ReceivedBytes)))
		if refusal, ok := errors.AsType[*problem.Error](err); ok && refusal.Code == api.ProblemCodeOffsetMismatch {
			photo.ReceivedBytes = *refusal.ReceivedBytes
		} else if err != nil {
			return api.Media{}, err
		}
	}
	return photo, nil
}

func buildChunkRequest(clientID uuid.UUID, byteOffset int) request {
	content := createPhoto()
	endOffset := min(byteOffset+len(content)/photoChunkCount+1, len(content))
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	lo.Must0(errors.Join(
		form.WriteField("clientId", clientID.String()),
		form.WriteField("kind", string(api.MediaKindPhoto)),
		form.WriteField("totalBytes", fmt.Sprint(len(content))),
		form.WriteField("byteOffset", fmt.Sprint(byteOffset)),
		form.WriteField("file", string(content[byteOffset:endOffset])),
		form.Close(),
	))
	return request{method: http.MethodPost, path: "/media", contentType: form.FormDataContentType(), body: body.Bytes()}
}
