package binread_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/binread"
)

func TestReadsInTheGivenByteOrder(t *testing.T) {
	assert.Equal(t, uint16(0x0201), binread.NewLittleEndian([]byte{1, 2}).ReadUint16())
	assert.Equal(t, uint16(0x0102), binread.NewBigEndian([]byte{1, 2}).ReadUint16())
}

func TestReadUTF16DecodesSurrogatePairs(t *testing.T) {
	assert.Equal(t, "é𝄞", binread.NewLittleEndian([]byte{0xE9, 0, 0x34, 0xD8, 0x1E, 0xDD}).ReadUTF16(3))
}

func TestFirstFailureIsSticky(t *testing.T) {
	reader := binread.NewLittleEndian([]byte{1, 2})

	reader.ReadUint32()

	assert.Zero(t, reader.ReadUint8())
	assert.EqualError(t, reader.Err(), "offset 0: read of 4 bytes exceeds the remaining 2")
}

func TestCountBeyondTheDataIsRefused(t *testing.T) {
	reader := binread.NewLittleEndian([]byte{0xFF, 0xFF, 0xFF, 0xFF, 0})

	assert.Zero(t, reader.ReadCount(12))
	assert.Error(t, reader.Err())
}

func FuzzReaderStaysInsideItsData(f *testing.F) {
	f.Add([]byte{1, 0, 0, 0, 65, 0, 2, 0, 0, 0, 0, 0, 0, 0})
	f.Fuzz(func(t *testing.T, data []byte) {
		reader := binread.NewLittleEndian(data)
		reader.ReadUTF16(int(reader.ReadInt32()))
		reader.SeekTo(int(reader.ReadInt64()))
		reader.Peek(int(reader.ReadInt16()))
		reader.Skip(int(reader.ReadInt16()))
		require.LessOrEqual(t, reader.Offset()+reader.Remaining(), len(data))
	})
}
