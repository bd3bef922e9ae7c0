package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/samber/lo"
	"github.com/valyala/fasthttp"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

func (h *Handlers) DownloadMedia(c *fiber.Ctx, id api.ID, params api.DownloadMediaParams) error {
	isThumbnail := lo.FromPtr(params.Size) == api.DownloadMediaParamsSizeThumbnail
	file, err := h.Media.GetVisibleFile(c.UserContext(), getUserID(c), id, isThumbnail)
	if err != nil {
		return err
	}
	entityTag := strconv.Quote(file.Key)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), entityTag) {
		setCacheHeaders(c, entityTag)
		return c.Status(http.StatusNotModified).Send(nil)
	}
	selected, err := selectByteRange(c, entityTag, int(file.ByteCount))
	if err != nil {
		return err
	}
	// The request's deadline applies to opening the file, but not to the stream, which Fiber reads later.
	streamContext, cancelStream := context.WithCancel(context.WithoutCancel(c.UserContext()))
	detachStream := context.AfterFunc(c.UserContext(), cancelStream)
	defer detachStream()
	content, err := h.Media.OpenFile(streamContext, file)
	if err != nil {
		return err
	}

	setCacheHeaders(c, entityTag)
	c.Set(fiber.HeaderContentType, file.ContentType)
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	if selected.isPartial {
		c.Status(http.StatusPartialContent).Response().Header.SetContentRange(selected.first, selected.last, int(file.ByteCount))
	}
	length := selected.last - selected.first + 1
	return sendStream(c, io.NopCloser(io.NewSectionReader(content, int64(selected.first), int64(length))), length)
}

// setCacheHeaders excludes shared caches, and makes a private one ask for authorization each time.
func setCacheHeaders(c *fiber.Ctx, entityTag string) {
	c.Set(fiber.HeaderCacheControl, "private, no-cache")
	c.Set(fiber.HeaderETag, entityTag)
}

type byteRange struct {
	first     int
	last      int
	isPartial bool
}

// selectByteRange ignores other units and multiple ranges, as RFC 9110 allows.
func selectByteRange(c *fiber.Ctx, entityTag string, byteCount int) (byteRange, error) {
	header := c.Get(fiber.HeaderRange)
	isSingleRange := strings.HasPrefix(header, "bytes=") && !strings.Contains(header, ",")
	if !isSingleRange || c.Get(fiber.HeaderIfRange, entityTag) != entityTag {
		return byteRange{last: byteCount - 1}, nil
	}
	first, last, err := fasthttp.ParseByteRange([]byte(header), byteCount)
	if err != nil || first > last {
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", byteCount))
		return byteRange{}, problem.New(http.StatusRequestedRangeNotSatisfiable, api.ProblemCodeRangeNotSatisfiable,
			"Range: must select bytes from 0 to %d", byteCount-1).WithField("Range")
	}
	return byteRange{first: first, last: last, isPartial: true}, nil
}
