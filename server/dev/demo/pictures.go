package demo

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/image/vector"

	"threefold/server/api"
	"threefold/server/internal/media"
)

// No edge exceeds a thumbnail's, which saves the server from scaling.
var (
	photoSize = image.Pt(800, 500)
	coverSize = image.Pt(800, 300)
)

// palette holds 0xRRGGBB colors, with the ridges from far to near.
type palette struct {
	zenith, horizon uint32
	ridges          [3]uint32
	starCount       int
}

var (
	meadowPalette = &palette{zenith: 0xBFE3FF, horizon: 0xF3F8E2, ridges: [3]uint32{0xB4DDC0, 0x7FC29B, 0x3E8A71}}
	duskPalette   = &palette{zenith: 0xFFD8B8, horizon: 0xF9A8B6, ridges: [3]uint32{0xC598CB, 0x8B7BC8, 0x55509E}}
	desertPalette = &palette{zenith: 0xFFE7B3, horizon: 0xFFC590, ridges: [3]uint32{0xEFB083, 0xD68A66, 0x95584E}}
	coastPalette  = &palette{zenith: 0xA9DDF0, horizon: 0xFDF0DA, ridges: [3]uint32{0x9CCFD9, 0x5AA5BF, 0x2E6A8E}}
	nightPalette  = &palette{zenith: 0x2C2F6E, horizon: 0xB76DA5, ridges: [3]uint32{0x64508F, 0x3D3B7A, 0x202252}, starCount: 50}
)

type point struct{ x, y float64 }

func (s *seeder) uploadPicture(ctx context.Context, ownerID uuid.UUID, palette *palette, size image.Point) (uuid.UUID, error) {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, drawLandscape(s.random, palette, size), &jpeg.Options{Quality: 92}); err != nil {
		return uuid.Nil, err
	}
	uploaded, err := s.services.Media.UploadChunk(ctx, ownerID, media.Chunk{
		ClientID: uuid.New(), Kind: api.MediaKindPhoto, TotalBytes: int64(content.Len()), Content: content.Bytes(),
	})
	return uploaded.ID, err
}

func drawLandscape(random *rand.Rand, palette *palette, size image.Point) image.Image {
	canvas := image.NewRGBA(image.Rectangle{Max: size})
	width, height := float64(size.X), float64(size.Y)
	drawSky(canvas, palette)
	for range palette.starCount {
		drawWhiteDisc(canvas, point{random.Float64() * width, random.Float64() * 0.5 * height}, 1+1.4*random.Float64(), 190)
	}
	sun := point{(0.25 + 0.5*random.Float64()) * width, (0.34 + 0.08*random.Float64()) * height}
	drawWhiteDisc(canvas, sun, 92, 26)
	drawWhiteDisc(canvas, sun, 66, 32)
	drawWhiteDisc(canvas, sun, 44, 230)

	for index, hex := range palette.ridges {
		baseY, amplitude := (0.6+0.12*float64(index))*height, (0.075-0.015*float64(index))*height
		frequency, phase := (7+4*random.Float64())/width, 2*math.Pi*random.Float64()
		getRidgePoint := func(x float64) point {
			angle := x*frequency + phase
			return point{x, baseY + amplitude*(math.Sin(angle)+0.3*math.Sin(1.9*angle+phase))}
		}
		const segmentCount = 100
		outline := lo.Times(segmentCount+1, func(index int) point { return getRidgePoint(float64(index) * width / segmentCount) })
		fillPolygon(canvas, append(outline, point{width, height}, point{0, height}), parseColor(hex))
		groveX := (0.1 + 0.7*random.Float64()) * width
		for treeIndex := range 2 * index {
			treeHeight := float64(index) * (18 + 14*random.Float64())
			drawTree(canvas, getRidgePoint(groveX+float64(16*index*treeIndex)), treeHeight, parseColor(hex))
		}
	}
	return canvas
}

func drawSky(canvas *image.RGBA, palette *palette) {
	zenith, horizon, size := parseColor(palette.zenith), parseColor(palette.horizon), canvas.Rect.Size()
	for y := range size.Y {
		ratio := min(float64(y)/(0.7*float64(size.Y)), 1)
		mixChannel := func(from, to uint8) uint8 { return uint8(float64(from)*(1-ratio) + float64(to)*ratio) }
		rowColor := color.RGBA{mixChannel(zenith.R, horizon.R), mixChannel(zenith.G, horizon.G), mixChannel(zenith.B, horizon.B), 255}
		draw.Draw(canvas, image.Rect(0, y, size.X, y+1), image.NewUniform(rowColor), image.Point{}, draw.Src)
	}
}

func drawWhiteDisc(canvas *image.RGBA, center point, radius float64, alpha uint8) {
	const vertexCount = 72
	outline := lo.Times(vertexCount, func(index int) point {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / vertexCount)
		return point{center.x + radius*cosine, center.y + radius*sine}
	})
	fillPolygon(canvas, outline, color.NRGBA{255, 255, 255, alpha})
}

// drawTree draws three overlapping triangles, the lowest of which sinks into the ground.
func drawTree(canvas *image.RGBA, base point, height float64, fill color.Color) {
	for _, tier := range []float64{0, 1, 2} {
		top, bottom := base.y-(1-0.24*tier)*height, base.y-(0.58-0.35*tier)*height
		halfWidth := (0.15 + 0.06*tier) * height
		fillPolygon(canvas, []point{{base.x, top}, {base.x + halfWidth, bottom}, {base.x - halfWidth, bottom}}, fill)
	}
}

// fillPolygon rasterizes only the bounding box of outline, since most shapes are tiny.
func fillPolygon(canvas *image.RGBA, outline []point, fill color.Color) {
	var bounds image.Rectangle
	for _, vertex := range outline {
		bounds = bounds.Union(image.Rect(int(vertex.x), int(vertex.y), int(vertex.x)+1, int(vertex.y)+1))
	}
	bounds = bounds.Intersect(canvas.Rect)
	translateVertex := func(vertex point) (x, y float32) {
		return float32(vertex.x) - float32(bounds.Min.X), float32(vertex.y) - float32(bounds.Min.Y)
	}
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	rasterizer.MoveTo(translateVertex(outline[0]))
	for _, vertex := range outline[1:] {
		rasterizer.LineTo(translateVertex(vertex))
	}
	rasterizer.ClosePath()
	rasterizer.Draw(canvas, bounds, image.NewUniform(fill), image.Point{})
}

func parseColor(hex uint32) color.RGBA {
	return color.RGBA{uint8(hex >> 16), uint8(hex >> 8), uint8(hex), 255}
}
