package main

// Each piece stands on the origin of start and extends along +X and +Y. Its back is at the far side in Y.

func (b *builder) listLegs(width, depth, height float64) []string {
	const side = 0.05
	var legs []string
	for _, x := range []float64{0, width - side} {
		for _, y := range []float64{0, depth - side} {
			legs = append(legs, b.addBox(b.frame, x, y, 0, x+side, y+side, height))
		}
	}
	return legs
}

func (b *builder) addTable(start product, name string, width, depth, height float64) {
	top := b.addBox(b.oak, 0, 0, height-0.04, width, depth, height)
	b.addElement(start, "IFCFURNITURE", name, b.oak, append(b.listLegs(width, depth, height-0.04), top)...)
}

func (b *builder) addChair(start product) {
	seat, back := b.addBox(b.fabric, 0, 0, 0.42, 0.45, 0.45, 0.47), b.addBox(b.fabric, 0, 0.4, 0.47, 0.45, 0.45, 0.88)
	b.addElement(start, "IFCFURNITURE", "Chair", b.fabric, append(b.listLegs(0.45, 0.45, 0.42), seat, back)...)
}

func (b *builder) addSofa(start product) {
	b.addElement(start, "IFCFURNITURE", "Sofa", b.fabric,
		b.addBox(b.fabric, 0.2, 0, 0, 2.2, 0.7, 0.42), b.addBox(b.fabric, 0.2, 0.7, 0, 2.2, 0.92, 0.82),
		b.addBox(b.fabric, 0, 0, 0, 0.2, 0.92, 0.62), b.addBox(b.fabric, 2.2, 0, 0, 2.4, 0.92, 0.62))
}

func (b *builder) addBed(start product, name string, width float64) {
	b.addElement(start, "IFCFURNITURE", name, b.oak,
		b.addBox(b.oak, 0, 0, 0, width, 2, 0.28), b.addBox(b.oak, 0, 2, 0, width, 2.06, 0.95),
		b.addBox(b.fabric, 0.02, 0.02, 0.28, width-0.02, 1.4, 0.52), b.addBox(b.linen, 0.04, 1.4, 0.28, width-0.04, 2, 0.48),
		b.addBox(b.linen, 0.15, 1.55, 0.48, width-0.15, 1.95, 0.58))
}

func (b *builder) addCounter(start product, name string, width float64) {
	b.addElement(start, "IFCFURNITURE", name, b.linen,
		b.addBox(b.linen, 0, 0.03, 0, width, 0.65, 0.88), b.addBox(b.slate, 0, 0, 0.88, width, 0.65, 0.92))
}
