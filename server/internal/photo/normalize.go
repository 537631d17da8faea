package photo

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.

	"github.com/disintegration/imaging"
)

const (
	maxPixelCount = 25_000_000
	maxEdgeLength = 512
	jpegQuality   = 85
)

// normalizeImage turns a JPEG or PNG into an upright, square JPEG that has no metadata.
func normalizeImage(content []byte) ([]byte, error) {
	// The header is checked first, because a few kilobytes can decode to gigabytes.
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") {
		return nil, errors.New("photo must be a JPEG or a PNG")
	}
	if pixelCount := int64(header.Width) * int64(header.Height); pixelCount < 1 || pixelCount > maxPixelCount {
		return nil, fmt.Errorf("photo pixel count must be in [1, %d], got %d", maxPixelCount, pixelCount)
	}

	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("decode photo: %w", err)
	}
	edgeLength := min(header.Width, header.Height, maxEdgeLength)
	square := imaging.Resize(cropToSquare(source), edgeLength, edgeLength, imaging.CatmullRom)
	// JPEG has no alpha channel, and transparent pixels would turn black.
	opaque := imaging.OverlayCenter(imaging.New(edgeLength, edgeLength, color.White), square, 1)

	var output bytes.Buffer
	if err := jpeg.Encode(&output, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return output.Bytes(), nil
}

// cropToSquare returns a view of the center of source. imaging.Crop would copy up to 100 MB.
func cropToSquare(source image.Image) image.Image {
	bounds := source.Bounds()
	edgeLength := min(bounds.Dx(), bounds.Dy())
	origin := bounds.Min.Add(image.Pt(bounds.Dx()-edgeLength, bounds.Dy()-edgeLength).Div(2))
	// Every image type of the JPEG and PNG decoders has this method.
	croppable := source.(interface {
		SubImage(image.Rectangle) image.Image
	})
	return croppable.SubImage(image.Rect(0, 0, edgeLength, edgeLength).Add(origin))
}
