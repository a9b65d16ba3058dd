package ply

import (
	"bytes"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

type scalarType int

const (
	typeNone scalarType = iota
	typeInt8
	typeUint8
	typeInt16
	typeUint16
	typeInt32
	typeUint32
	typeFloat32
	typeFloat64
)

var scalarTypesByName = map[string]scalarType{
	"char": typeInt8, "int8": typeInt8, "uchar": typeUint8, "uint8": typeUint8,
	"short": typeInt16, "int16": typeInt16, "ushort": typeUint16, "uint16": typeUint16,
	"int": typeInt32, "int32": typeInt32, "uint": typeUint32, "uint32": typeUint32,
	"float": typeFloat32, "float32": typeFloat32, "double": typeFloat64, "float64": typeFloat64,
}

// valueReader reads the body of a file. Its error is sticky.
type valueReader interface {
	readValue(valueType scalarType) float64
	// endRecord skips any values that the header does not declare.
	endRecord()
	Err() error
}

type textReader struct{ *textscan.Scanner }

func (r textReader) readValue(scalarType) float64 { return r.ReadFloat() }

func (r textReader) endRecord() {
	r.ReadLine()
	r.skipComments()
}

func (r textReader) skipComments() {
	for next := *r.Scanner; bytes.EqualFold(next.ReadWord(), []byte("comment")); next = *r.Scanner {
		r.ReadWord()
		r.ReadLine()
	}
}

type binaryReader struct{ *binread.Reader }

func (r binaryReader) readValue(valueType scalarType) float64 {
	switch valueType {
	case typeInt8:
		return float64(int8(r.ReadUint8()))
	case typeUint8:
		return float64(r.ReadUint8())
	case typeInt16:
		return float64(r.ReadInt16())
	case typeUint16:
		return float64(r.ReadUint16())
	case typeInt32:
		return float64(r.ReadInt32())
	case typeUint32:
		return float64(r.ReadUint32())
	case typeFloat32:
		return float64(r.ReadFloat32())
	default:
		return r.ReadFloat64()
	}
}

func (binaryReader) endRecord() {}
