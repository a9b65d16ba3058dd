package dxf

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"math"
	"slices"
	"unicode/utf16"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/geom"
)

const proxyKind = "ACAD_PROXY_ENTITY"

// The commands of proxy graphics, from the Open Design Specification for .dwg files.
const (
	proxyCircle              = 2
	proxyCircleThroughPoints = 3
	proxyArc                 = 4
	proxyArcThroughPoints    = 5
	proxyPolyline            = 6
	proxyPolygon             = 7
	proxyMesh                = 8
	proxyShell               = 9
	proxyText                = 10
	proxyStyledText          = 11
	proxyColor               = 14
	proxyLayer               = 16
	proxyFill                = 20
	proxyTrueColor           = 22
	proxyWeight              = 23
	proxyPushMatrix          = 29
	proxyPushMatrix2         = 30
	proxyPopMatrix           = 31
	proxyPolylineWithNormal  = 32
	proxyPackedPolyline      = 33
	proxyUnicodeText         = 36
	proxyStyledUnicodeText   = 38
	proxyEllipse             = 44
)

const (
	proxyHeaderSize = 8
	vectorSize      = 24
)

// proxyPlayer draws proxy graphics: the picture that an entity stores for programs that do not know its class.
type proxyPlayer struct {
	pen
	outerTransforms []geom.Matrix
	isFilling       bool
}

// drawProxyGraphics reports whether data holds any command.
func (p *pen) drawProxyGraphics(data []byte) bool {
	reader := binread.NewLittleEndian(data)
	reader.Skip(4)
	commandCount := reader.ReadCount(proxyHeaderSize)
	player := proxyPlayer{pen: *p}
	player.reference.style = p.style
	for range commandCount {
		size, command := int(reader.ReadUint32()), int(reader.ReadUint32())
		arguments := binread.NewLittleEndian(reader.ReadBytes(size - proxyHeaderSize))
		if reader.Err() != nil {
			return false
		}
		if !player.applyState(command, arguments) {
			player.drawPrimitive(command, arguments)
		}
	}
	return commandCount > 0
}

// applyState reports whether command changes the state instead of drawing.
func (p *proxyPlayer) applyState(command int, reader *binread.Reader) bool {
	switch command {
	case proxyColor:
		p.style.Color = p.resolveColor(int(reader.ReadUint32()))
	case proxyTrueColor:
		p.style.Color = p.resolvePackedColor(int(reader.ReadUint32()))
	case proxyWeight:
		p.style.Weight = p.resolveWeight(int(reader.ReadInt32()))
	case proxyLayer:
		if index := int(reader.ReadUint32()); index < len(p.doc.layers.entries) {
			p.setLayer(p.doc.layers.entries[index])
		}
	case proxyFill:
		p.isFilling = reader.ReadUint32() == 1
	case proxyPushMatrix, proxyPushMatrix2:
		rows := binread.ReadSlice(reader, 12, 8, (*binread.Reader).ReadFloat64)
		if p.outerTransforms = append(p.outerTransforms, p.transform); reader.Err() == nil {
			p.transform = p.transform.Multiply(newRowMajorMatrix(rows))
		}
	case proxyPopMatrix:
		if last := len(p.outerTransforms) - 1; last >= 0 {
			p.transform, p.outerTransforms = p.outerTransforms[last], p.outerTransforms[:last]
		}
	default:
		return false
	}
	return true
}

func (p *proxyPlayer) drawPrimitive(command int, reader *binread.Reader) {
	readVectors := func(count int) []geom.Vec3 {
		return binread.ReadSlice(reader, count, vectorSize, (*binread.Reader).ReadVec3Float64)
	}
	switch command {
	case proxyCircle, proxyArc:
		center, radius, normal := reader.ReadVec3Float64(), reader.ReadFloat64(), reader.ReadVec3Float64()
		startDirection, sweep := geom.Vec3{}, 2*math.Pi
		if command == proxyArc {
			startDirection, sweep = reader.ReadVec3Float64(), reader.ReadFloat64()
		}
		circle := drawing.NewFrame(drawing.Point{}, drawing.Point{X: radius})
		p.strokePath(drawing.NewArc(circle, 0, sweep), p.projectPlane(geom.NewFrame(center, normal, startDirection)))
	case proxyCircleThroughPoints, proxyArcThroughPoints:
		if points := p.projectPoints(readVectors(3)); len(points) == 3 {
			p.strokePath(buildArcThroughPoints(points, command == proxyCircleThroughPoints), drawing.Identity)
		}
	case proxyEllipse:
		center, frame := reader.ReadVec3Float64(), newObjectFrame(reader.ReadVec3Float64())
		axes := drawing.Affine{XAxis: drawing.Point{X: reader.ReadFloat64()}, YAxis: drawing.Point{Y: reader.ReadFloat64()}}
		start, end, rotation := reader.ReadFloat64(), reader.ReadFloat64(), geom.NewRotation(geom.Vec3{Z: 1}, reader.ReadFloat64())
		frame.Origin = center
		p.strokePath(drawing.NewArc(axes, start, calculateSweep(start, end)), p.projectPlane(frame.Multiply(rotation)))
	case proxyPolyline, proxyPolylineWithNormal:
		p.strokePath(drawing.NewPolyline(p.projectPoints(readVectors(int(reader.ReadUint32())))...), drawing.Identity)
	case proxyPolygon:
		p.drawFace(readVectors(int(reader.ReadUint32())))
	case proxyMesh:
		rowCount, columnCount := reader.ReadCount(vectorSize), reader.ReadCount(vectorSize)
		p.drawSurfaceEdges(newGridSurface(readVectors(rowCount*columnCount), columnCount, false, false))
	case proxyShell:
		positions := readVectors(int(reader.ReadUint32()))
		faceList := binread.ReadSlice(reader, int(reader.ReadUint32()), 4, func(*binread.Reader) int { return int(reader.ReadInt32()) })
		p.drawShell(newListedSurface(positions, faceList))
	case proxyText, proxyStyledText, proxyUnicodeText, proxyStyledUnicodeText:
		p.drawProxyText(command, reader)
	case proxyPackedPolyline:
		p.countSkipped("add-on object's outline")
	}
}

func buildArcThroughPoints(points []drawing.Point, isCircle bool) *drawing.Path {
	first, second := points[1].Sub(points[0]), points[2].Sub(points[1])
	// The turn between the two chords is half the arc's angle.
	bulge := math.Tan(math.Atan2(first.Cross(second), first.Dot(second)) / 2)
	path := &drawing.Path{}
	if path.AppendBulge(points[0], points[2], bulge); isCircle && bulge != 0 {
		path.AppendBulge(points[2], points[0], 1/bulge)
	}
	return path
}

func (p *proxyPlayer) drawFace(corners []geom.Vec3) {
	if outline := drawing.NewPolygon(p.projectPoints(corners)...); p.isFilling {
		p.fillPath(drawing.Ink, outline, drawing.Identity)
	} else {
		p.strokePath(outline, drawing.Identity)
	}
}

func (p *proxyPlayer) drawShell(shell surface) {
	if !p.isFilling {
		p.drawSurfaceEdges(shell)
		return
	}
	for _, current := range shell.faces {
		var corners []geom.Vec3
		for _, index := range current.indices {
			corners = append(corners, shell.positions[index])
		}
		p.drawFace(corners)
	}
}

func (p *proxyPlayer) drawProxyText(command int, reader *binread.Reader) {
	readString := func() string { return p.readPaddedString(reader, command >= proxyUnicodeText) }
	frame := geom.NewFrame(reader.ReadVec3Float64(), reader.ReadVec3Float64(), reader.ReadVec3Float64())
	isStyled := command == proxyStyledText || command == proxyStyledUnicodeText
	var text string
	var font typeset.Font
	if isStyled {
		text = readString()
		reader.Skip(8)
	}
	height, widthFactor, obliqueAngle := reader.ReadFloat64(), cmp.Or(reader.ReadFloat64(), 1), reader.ReadFloat64()
	if !isStyled {
		text = readString()
	}
	if command == proxyStyledUnicodeText {
		reader.Skip(28)
		isBold, isItalic := reader.ReadUint32() != 0, reader.ReadUint32() != 0
		reader.Skip(8)
		font = typeset.MatchFont(cmp.Or(readString(), readString()))
		font.IsBold, font.IsItalic = isBold, isItalic
	}
	format := textFormat{textStyle: textStyle{font, height, widthFactor, obliqueAngle}, color: p.style.Color, tracking: 1}
	p.drawFormattedText(replaceSpecialCharacters(text), &format, p.projectPlane(frame))
}

// readPaddedString reads a zero-terminated string that is padded to a multiple of four bytes.
func (p *proxyPlayer) readPaddedString(reader *binread.Reader, isUTF16 bool) string {
	var data []byte
	var codeUnits []uint16
	for reader.Remaining() >= 4 && reader.Err() == nil {
		word := reader.ReadBytes(4)
		data = append(data, word...)
		codeUnits = append(codeUnits, binary.LittleEndian.Uint16(word), binary.LittleEndian.Uint16(word[2:]))
		if isUTF16 && slices.Contains(codeUnits[len(codeUnits)-2:], 0) {
			return string(utf16.Decode(codeUnits[:slices.Index(codeUnits, 0)]))
		}
		if !isUTF16 && slices.Contains(word, 0) {
			return p.doc.decoder.decode(data[:bytes.IndexByte(data, 0)])
		}
	}
	return ""
}
