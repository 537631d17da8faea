package photo

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func encodeImage(t testing.TB, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, imaging.Encode(&output, source, format))
	return output.Bytes()
}

// createRotatedJPEG returns pixels with a white left half, and an EXIF segment whose
// orientation (6, a clockwise quarter turn) puts that half at the top.
func createRotatedJPEG(t testing.TB) []byte {
	t.Helper()
	source := imaging.Paste(imaging.New(64, 64, color.Black), imaging.New(32, 64, color.White), image.Point{})
	content := encodeImage(t, source, imaging.JPEG)
	exifSegment := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00")
	return slices.Concat(content[:2], exifSegment, content[2:])
}

func normalizeAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	output, err := normalizeImage(content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(output))
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestNormalizeImageCropsAndDownscalesToSquare(t *testing.T) {
	actual := normalizeAndDecode(t, encodeImage(t, imaging.New(900, 600, color.White), imaging.JPEG))

	assert.Equal(t, image.Pt(512, 512), actual.Bounds().Size())
}

func TestNormalizeImageKeepsTheCenter(t *testing.T) {
	source := imaging.PasteCenter(imaging.New(97, 32, color.Black), imaging.New(34, 32, color.White))

	actual := normalizeAndDecode(t, encodeImage(t, source, imaging.JPEG))

	assert.InDelta(t, 255, getLuminance(actual, 1, 16), 16, "left edge")
	assert.InDelta(t, 255, getLuminance(actual, 30, 16), 16, "right edge")
}

func TestNormalizeImageDoesNotUpscale(t *testing.T) {
	actual := normalizeAndDecode(t, encodeImage(t, imaging.New(40, 90, color.White), imaging.PNG))

	assert.Equal(t, image.Pt(40, 40), actual.Bounds().Size())
}

func TestNormalizeImageAppliesEXIFOrientation(t *testing.T) {
	actual := normalizeAndDecode(t, createRotatedJPEG(t))

	assert.InDelta(t, 255, getLuminance(actual, 56, 8), 8, "top right")
	assert.InDelta(t, 0, getLuminance(actual, 8, 56), 8, "bottom left")
}

func TestNormalizeImageRemovesMetadata(t *testing.T) {
	output, err := normalizeImage(createRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(output), "Exif")
}

func TestNormalizeImageMakesTransparentPixelsWhite(t *testing.T) {
	actual := normalizeAndDecode(t, encodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.InDelta(t, 255, getLuminance(actual, 8, 8), 2)
}

func TestNormalizeImageRejectsExcessivePixelCountFromHeader(t *testing.T) {
	content := encodeImage(t, imaging.New(1, 1, color.White), imaging.PNG)
	// The IHDR chunk holds the width at byte 16, the height at 20 and its checksum at 29.
	binary.BigEndian.PutUint32(content[16:], 5001)
	binary.BigEndian.PutUint32(content[20:], 5000)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))

	_, err := normalizeImage(content)

	assert.EqualError(t, err, "photo pixel count must be in [1, 25000000], got 25005000")
}

func TestNormalizeImageRejectsOtherContent(t *testing.T) {
	pngContent := encodeImage(t, imaging.New(64, 64, color.White), imaging.PNG)
	contentsByName := map[string][]byte{
		"empty":     nil,
		"text":      []byte("<svg></svg>"),
		"GIF":       encodeImage(t, imaging.New(8, 8, color.White), imaging.GIF),
		"TIFF":      encodeImage(t, imaging.New(8, 8, color.White), imaging.TIFF),
		"truncated": pngContent[:len(pngContent)/2],
	}
	for name, content := range contentsByName {
		t.Run(name, func(t *testing.T) {
			_, err := normalizeImage(content)

			assert.Error(t, err)
		})
	}
}

func FuzzNormalizeImage(f *testing.F) {
	f.Add(createRotatedJPEG(f))
	f.Add(encodeImage(f, imaging.New(3, 5, color.Transparent), imaging.PNG))
	f.Fuzz(func(t *testing.T, content []byte) {
		output, err := normalizeImage(content)
		if err != nil {
			return
		}
		header, err := jpeg.DecodeConfig(bytes.NewReader(output))
		require.NoError(t, err)
		assert.Equal(t, header.Width, header.Height)
	})
}
