package step

import (
	"fmt"

	"cutaway/server/internal/importer/part21"
)

const (
	contextEntities = `#1=APPLICATION_CONTEXT('');
#2=PRODUCT_CONTEXT('',#1,'mechanical');
#3=PRODUCT_DEFINITION_CONTEXT('part definition',#1,'design');
#4=GEOMETRIC_REPRESENTATION_CONTEXT('','',3);
`
	// defaultContextID is the last entity of contextEntities.
	defaultContextID = 4
)

// Writer builds the text of a STEP file. Its methods return the ID of the entity that they add.
type Writer struct {
	text   []byte
	lastID int
}

// NewWriter returns a writer that holds the file header.
func NewWriter() *Writer {
	return &Writer{text: fmt.Appendf(nil, part21.HeaderFormat+contextEntities, "AUTOMOTIVE_DESIGN"), lastID: defaultContextID}
}

// AddEntity appends an entity with formatted text.
func (w *Writer) AddEntity(format string, arguments ...any) int {
	w.lastID++
	w.text = fmt.Appendf(w.text, "#%d=%s;\n", w.lastID, fmt.Sprintf(format, arguments...))
	return w.lastID
}

// AddMillimetreContext appends a representation context with the given tolerance.
func (w *Writer) AddMillimetreContext(tolerance float64) int {
	lengthID := w.AddEntity("(LENGTH_UNIT()NAMED_UNIT(*)SI_UNIT(.MILLI.,.METRE.))")
	angleID := w.AddEntity("(NAMED_UNIT(*)PLANE_ANGLE_UNIT()SI_UNIT($,.RADIAN.))")
	toleranceID := w.AddEntity("UNCERTAINTY_MEASURE_WITH_UNIT(LENGTH_MEASURE(%E),#%d,'','')", tolerance, lengthID)
	return w.AddEntity("(GEOMETRIC_REPRESENTATION_CONTEXT(3)GLOBAL_UNCERTAINTY_ASSIGNED_CONTEXT((#%d))"+
		"GLOBAL_UNIT_ASSIGNED_CONTEXT((#%d,#%d))REPRESENTATION_CONTEXT('',''))", toleranceID, lengthID, angleID)
}

// AddProduct appends a product with a shape representation, and returns its definition. name is already escaped.
func (w *Writer) AddProduct(name string, representationID int) int {
	formationID := w.AddEntity("PRODUCT_DEFINITION_FORMATION('','',#%d)", w.AddEntity("PRODUCT('%s','%[1]s','',(#2))", name))
	definitionID := w.AddEntity("PRODUCT_DEFINITION('design','',#%d,#3)", formationID)
	shapeID := w.AddEntity("PRODUCT_DEFINITION_SHAPE('','',#%d)", definitionID)
	w.AddEntity("SHAPE_DEFINITION_REPRESENTATION(#%d,#%d)", shapeID, representationID)
	return definitionID
}

// Finish returns the complete file.
func (w *Writer) Finish() []byte { return append(w.text, part21.Footer...) }
