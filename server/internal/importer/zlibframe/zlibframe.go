// Package zlibframe reads the framed zlib streams that SolidWorks and Solid Edge store in compound files.
package zlibframe

import (
	"bytes"
	"compress/zlib"
	"fmt"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
)

// Inflate joins the frames of data. A frame is its uncompressed size, its compressed size and a zlib member. An
// uncompressed size of 0 ends the stream.
func Inflate(data []byte) ([]byte, error) {
	var output []byte
	reader := binread.NewLittleEndian(data)
	for reader.Remaining() > 0 {
		size := int64(reader.ReadUint32())
		if size == 0 {
			break
		}
		member, err := zlib.NewReader(bytes.NewReader(reader.ReadBytes(reader.ReadCount(1))))
		if err != nil {
			return nil, fmt.Errorf("open zlib frame at offset %d: %w", reader.Offset(), err)
		}
		frame, err := archive.ReadAtMost(member, min(size, archive.MaxUncompressedBytes-int64(len(output))))
		if err != nil {
			return nil, err
		}
		output = append(output, frame...)
	}
	return output, reader.Err()
}
