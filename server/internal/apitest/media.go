package apitest

import (
	"bytes"
	"io/fs"
	"maps"
	"mime/multipart"
	"net/http"
	"os"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/media"
	"threefold/server/internal/mediafile/mediatest"
	"threefold/server/internal/storage/storagetest"
)

// Upload is one file on its way to POST /media.
type Upload struct {
	Client *Client
	// Fields holds the form values that accompany every chunk.
	Fields  map[string]string
	Content []byte
}

// UploadPhoto returns a new, ready 64x48 photo.
func (c *Client) UploadPhoto() api.Media {
	return c.NewUpload(api.MediaKindPhoto, mediatest.CreatePhoto(c.Server.t, 64, 48)).SendAllChunks()
}

// UploadVideo returns a new, ready two-second video without a poster.
func (c *Client) UploadVideo() api.Media {
	return c.NewUpload(api.MediaKindVideo, mediatest.CreateVideo(c.Server.t, 2000, 0)).SendAllChunks()
}

// UploadVideoWithPoster is UploadVideo with a thumbnail.
func (c *Client) UploadVideoWithPoster(poster api.Media) api.Media {
	upload := c.NewUpload(api.MediaKindVideo, mediatest.CreateVideo(c.Server.t, 2000, 0))
	upload.Fields["posterMediaId"] = poster.ID.String()
	return upload.SendAllChunks()
}

// NewUpload prepares an upload with a new client id.
func (c *Client) NewUpload(kind api.MediaKind, content []byte) *Upload {
	fields := map[string]string{"clientId": uuid.NewString(), "kind": string(kind), "totalBytes": strconv.Itoa(len(content))}
	return &Upload{Client: c, Fields: fields, Content: content}
}

// SendAllChunks requires that the whole file is accepted.
func (u *Upload) SendAllChunks() (result api.Media) {
	for offset := 0; offset < len(u.Content); offset += media.MaxChunkBytes {
		result = Decode[api.Media](u.SendChunk(offset, min(offset+media.MaxChunkBytes, len(u.Content))))
	}
	return result
}

// SendChunk sends Content[offset:endOffset].
func (u *Upload) SendChunk(offset, endOffset int) *Response {
	t := u.Client.Server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range lo.Assign(map[string]string{"byteOffset": strconv.Itoa(offset)}, u.Fields) {
		require.NoError(t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", "chunk")
	require.NoError(t, err)
	_, err = file.Write(u.Content[offset:endOffset])
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return u.Client.SendRequest(http.MethodPost, "/media", map[string]string{"Content-Type": form.FormDataContentType()}, body.Bytes())
}

// ReadStoredFiles returns the content of every object in the media directory, by key.
func (s *Server) ReadStoredFiles() map[string][]byte {
	directory, contentsByKey := os.DirFS(s.Config.MediaDirectory), map[string][]byte{}
	require.NoError(s.t, fs.WalkDir(directory, ".", func(key string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			contentsByKey[key], err = fs.ReadFile(directory, key)
		}
		return err
	}))
	return contentsByKey
}

// ListStoredKeys waits for pending deletions, and returns the sorted keys of the remaining objects.
func (s *Server) ListStoredKeys() []string {
	s.WaitForJobs()
	return slices.Sorted(maps.Keys(s.ReadStoredFiles()))
}

// WithFaultyStore puts faulty in front of the server's media store.
func WithFaultyStore(faulty *storagetest.FaultyStore) Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		faulty.Store, dependencies.Store = dependencies.Store, faulty
	}
}

// CreateEntryWithMedia saves the first entry of a date, with attachments.
func (c *Client) CreateEntryWithMedia(date string, visibility api.Visibility, mediaIDs ...uuid.UUID) api.Entry {
	request := BuildEntryRequest(visibility)
	request.MediaIds = &mediaIDs
	return c.SaveEntry(date, request)
}
