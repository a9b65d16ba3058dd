package dxf

import (
	"cmp"
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

func (p *pen) drawLeader(tags record) {
	style, vertices := p.doc.getDimensionStyle(tags), listValues(tags, 10, record.getVector)
	if len(vertices) < 2 {
		return
	}
	p.strokeLeaderLine(vertices, tags.getInt(72) == 1)
	if tags.getIntOr(71, 1) != 0 {
		p.drawArrowhead(style.tags.getHandle(341), vertices[0], vertices[1], style.arrowSize)
	}
}

func (p *pen) strokeLeaderLine(vertices []geom.Vec3, isSpline bool) {
	path := drawing.NewPolyline(p.projectPoints(vertices)...)
	if isSpline {
		path = drawing.InterpolatePoints(path.Points, drawing.Point{}, drawing.Point{})
	}
	p.strokePath(path, drawing.Identity)
}

// drawMultileader prefers the stored picture. Without one it draws the context data, which lies between the codes 300
// and 301 and holds the content, followed by the leaders.
func (p *pen) drawMultileader(tags record) {
	const splineLeaderType = 2
	if p.drawProxyGraphics(tags.joinTexts(310)) {
		return
	}
	contextData, properties := tags.sliceFrom(300).sliceBefore(301), tags.sliceFrom(301)
	content := contextData.sliceBefore(302)
	for leader := range contextData.split(302) {
		landing := leader.sliceBefore(304)
		if start := landing.getVector(10); properties.getIntOr(291, 1) != 0 {
			p.strokeLeaderLine([]geom.Vec3{start, start.Add(landing.getVector(11).Scale(landing.getFloat(40)))}, false)
		}
		for line := range leader.split(304) {
			if vertices := append(listValues(line, 10, record.getVector), landing.getVector(10)); len(vertices) > 1 {
				p.strokeLeaderLine(vertices, properties.getInt(170) == splineLeaderType)
				p.drawArrowhead(properties.getHandle(342), vertices[0], vertices[1], content.getFloat(140))
			}
		}
	}

	if content.has(304) {
		style := cmp.Or(p.doc.textStyles.byHandle[content.getHandle(340)], defaultTextStyle)
		layout := textLayout{baseHeight: content.getFloat(41), boxWidth: max(content.getFloat(43), 0), spacingFactor: content.getFloat(45)}
		text := p.layOutText(p.doc.decoder.decode(content.getText(304)), style, layout, content.getInt(171))
		p.drawTextBlock(text, p.projectPlane(geom.NewFrame(content.getVector(12), content.getVector(11), content.getVector(13))))
	}
	if target := p.doc.blocks.byHandle[content.getHandle(341)]; target != nil {
		p.drawLeaderBlock(target, content, properties)
	}
}

func (p *pen) drawLeaderBlock(target *block, content, properties record) {
	inner := p.enterBlock(geom.NewTranslation(content.getVector(15)).
		Multiply(geom.NewRotation(geom.Vec3{Z: 1}, content.getFloat(46))).
		Multiply(geom.NewScale(content.getVector(16))).
		Multiply(geom.NewTranslation(target.definition.getVector(10).Scale(-1))))
	inner.drawBlock(target)
	for attribute := range properties.split(330) {
		isDefinition := func(current *entity) bool { return current.handle == attribute.getHandle(330) }
		if index := slices.IndexFunc(target.entities, isDefinition); index >= 0 {
			tags := target.document.readTags(target.entities[index])
			attributePen := inner.newPen(target.entities[index], tags)
			attributePen.drawText(tags, p.doc.decoder.decode(attribute.getText(302)), tags.getInt(74))
		}
	}
}
