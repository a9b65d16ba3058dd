package dxf

import (
	"cmp"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

const missingBlockNoun = "undefined block"

// visitPlacements calls visit with the transform of each copy of an INSERT, until it returns false.
func visitPlacements(tags record, target *block, visit func(placement geom.Matrix) bool) {
	frame := tags.getObjectFrame(0).
		Multiply(geom.NewTranslation(tags.getVector(10))).
		Multiply(geom.NewRotation(geom.Vec3{Z: 1}, tags.getAngle(50)))
	scale := geom.Vec3{X: cmp.Or(tags.getFloat(41), 1), Y: cmp.Or(tags.getFloat(42), 1), Z: cmp.Or(tags.getFloat(43), 1)}
	local := geom.NewScale(scale).Multiply(geom.NewTranslation(target.definition.getVector(10).Scale(-1)))
	countCopies := func(countCode, spacingCode int) int {
		if tags.getFloat(spacingCode) == 0 {
			return 1
		}
		return max(tags.getInt(countCode), 1)
	}
	for row := range countCopies(71, 45) {
		for column := range countCopies(70, 44) {
			offset := geom.Vec3{X: float64(column) * tags.getFloat(44), Y: float64(row) * tags.getFloat(45)}
			if !visit(frame.Multiply(geom.NewTranslation(offset)).Multiply(local)) {
				return
			}
		}
	}
}

func (p *pen) drawInsert(tags record) {
	target := p.doc.getBlock(p.doc.getName(tags, 2))
	if !target.isDefined {
		p.countSkipped(missingBlockNoun)
	}
	filter := p.doc.spatialFilters[p.entity.handle]
	visitPlacements(tags, target, func(placement geom.Matrix) bool {
		inner := p.enterBlock(placement)
		if outline := readClipOutline(filter, inner.transform); len(outline) > 2 {
			p.builder.DrawClipped(outline, func() { inner.drawBlock(target) })
		} else {
			inner.drawBlock(target)
		}
		return p.beginVisit()
	})
	// Attributes inherit from the reference, but are stored in the coordinates around it.
	for _, attribute := range p.entity.children {
		p.enterBlock(geom.Identity()).drawEntity(attribute)
	}
}

// enterBlock returns the scope of a block that the pen's entity places.
func (p *pen) enterBlock(placement geom.Matrix) scope {
	inner := p.scope
	inner.transform, inner.reference = p.transform.Multiply(placement), p.appearance
	if inner.frozenLayer == nil && p.layer.isFrozen {
		inner.frozenLayer = p.layer.Layer
	}
	return inner
}

func (s scope) drawBlock(target *block) {
	if target.isOpen {
		return
	}
	target.isOpen, s.doc = true, target.document
	for _, current := range target.entities {
		s.drawEntity(current)
	}
	target.isOpen = false
}

// readClipOutline returns the boundary of a SPATIAL_FILTER on the sheet, or nil if it is absent or turned off.
// blockTransform maps block coordinates to the sheet.
func readClipOutline(filter record, blockTransform geom.Matrix) []drawing.Point {
	const matrixLength = 12
	values := listValues(filter, 40, record.getFloat)
	if len(values) < 2*matrixLength || filter.getIntOr(71, 1) == 0 {
		return nil
	}
	values = values[len(values)-2*matrixLength:]
	worldToBlock := newRowMajorMatrix(values)
	boundaryToWorld, isInvertible := newRowMajorMatrix(values[matrixLength:]).Invert()
	if !isInvertible {
		return nil
	}
	plane := drawing.ProjectMatrix(blockTransform.Multiply(worldToBlock).Multiply(boundaryToWorld))
	return drawing.NewPolyline(expandRectangle(listValues(filter, 10, record.getPoint))...).Transform(plane).Points
}

// newRowMajorMatrix reads three rows of four values.
func newRowMajorMatrix(rows []float64) geom.Matrix {
	getColumn := func(index int) geom.Vec3 { return geom.Vec3{X: rows[index], Y: rows[4+index], Z: rows[8+index]} }
	return geom.Matrix{XAxis: getColumn(0), YAxis: getColumn(1), ZAxis: getColumn(2), Origin: getColumn(3)}
}

// drawTable draws the anonymous block in which AutoCAD keeps the picture of a table.
func (p *pen) drawTable(tags record) {
	target := p.doc.getBlock(p.doc.getName(tags, 2))
	if len(target.entities) == 0 {
		p.drawUnknownEntity(tags)
		return
	}
	p.enterBlock(geom.NewFrame(tags.getVector(10), tags.getVector(210), tags.getVector(11))).drawBlock(target)
}
