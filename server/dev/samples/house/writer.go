package main

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strconv"
	"strings"

	"cutaway/server/internal/geom"
)

const fileHeader = `ISO-10303-21;
HEADER;
FILE_DESCRIPTION(('ViewDefinition [DesignTransferView]'),'2;1');
FILE_NAME('house.ifc','2027-01-01T00:00:00',('Cutaway'),('Cutaway'),'','','');
FILE_SCHEMA(('IFC4'));
ENDSEC;
DATA;
`

var globalIDEncoding = base64.NewEncoding("0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$")

// writer builds an IFC file. Its methods return a reference, such as "#12", to the entity that they add.
type writer struct {
	text             strings.Builder
	referencesByText map[string]string
	context          string
}

// finish is a material with its surface style.
type finish struct{ material, style string }

// add appends an entity, unless an equal one exists.
func (w *writer) add(format string, arguments ...any) string {
	text := fmt.Sprintf(format, arguments...)
	if w.referencesByText[text] == "" {
		w.referencesByText[text] = "#" + strconv.Itoa(len(w.referencesByText)+1)
		fmt.Fprintf(&w.text, "%s=%s;\n", w.referencesByText[text], text)
	}
	return w.referencesByText[text]
}

// addRooted appends a subtype of IfcRoot. Its global ID depends only on its position, so the output is reproducible.
func (w *writer) addRooted(typeName, name, format string, arguments ...any) string {
	digest := sha256.Sum256([]byte(strconv.Itoa(len(w.referencesByText))))
	globalID := "1" + globalIDEncoding.EncodeToString(digest[:])[:21]
	return w.add("%s('%s',$,'%s',$,%s)", typeName, globalID, name, fmt.Sprintf(format, arguments...))
}

func (w *writer) addFinish(name string, red, green, blue, transparency float64) finish {
	color := w.add("IFCCOLOURRGB($,%s)", formatReals(red/255, green/255, blue/255))
	shading := w.add("IFCSURFACESTYLERENDERING(%s,%s,$,$,$,$,$,$,.NOTDEFINED.)", color, formatReals(transparency))
	return finish{w.add("IFCMATERIAL('%s',$,$)", name), w.add("IFCSURFACESTYLE('%s',.BOTH.,(%s))", name, shading)}
}

func (w *writer) addAxes(origin, zAxis, xAxis geom.Vec3) string {
	return w.add("IFCAXIS2PLACEMENT3D(%s,%s,%s)",
		w.add("IFCCARTESIANPOINT((%s))", formatReals(origin.X, origin.Y, origin.Z)), w.addDirection(zAxis), w.addDirection(xAxis))
}

func (w *writer) addDirection(direction geom.Vec3) string {
	return w.add("IFCDIRECTION((%s))", formatReals(direction.X, direction.Y, direction.Z))
}

func (w *writer) addPlacement(parent string, origin, xAxis geom.Vec3) string {
	return w.add("IFCLOCALPLACEMENT(%s,%s)", parent, w.addAxes(origin, up, xAxis))
}

// addPrism extrudes an outline, given as x, z pairs, from y0 to y1.
func (w *writer) addPrism(surface finish, y0, y1 float64, outline ...float64) string {
	var points []string
	for index := 0; index < len(outline); index += 2 {
		points = append(points, w.add("IFCCARTESIANPOINT((%s))", formatReals(outline[index], outline[index+1])))
	}
	// Naming the profile after its style keeps equal solids of different styles apart.
	profile := w.add("IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,'%s',%s)",
		strings.TrimPrefix(surface.style, "#"), w.add("IFCPOLYLINE((%s,%s))", strings.Join(points, ","), points[0]))
	axes := w.addAxes(geom.Vec3{Y: y1}, south, east)
	solid := w.add("IFCEXTRUDEDAREASOLID(%s,%s,%s,%s)", profile, axes, w.addDirection(up), formatReals(y1-y0))
	if surface.style != "" {
		w.add("IFCSTYLEDITEM(%s,(%s),$)", solid, surface.style)
	}
	return solid
}

func (w *writer) addBox(surface finish, x0, y0, z0, x1, y1, z1 float64) string {
	return w.addPrism(surface, y0, y1, x0, z0, x1, z0, x1, z1, x0, z1)
}

func (w *writer) addShape(solids []string) string {
	if len(solids) == 0 {
		return "$"
	}
	body := w.add("IFCSHAPEREPRESENTATION(%s,'Body','SweptSolid',(%s))", w.context, strings.Join(solids, ","))
	return w.add("IFCPRODUCTDEFINITIONSHAPE($,$,(%s))", body)
}

// addProperties attaches a property set, given as pairs of a name and a typed value.
func (w *writer) addProperties(object, setName string, namesAndValues ...string) {
	var properties []string
	for index := 0; index < len(namesAndValues); index += 2 {
		properties = append(properties, w.add("IFCPROPERTYSINGLEVALUE('%s',$,%s,$)", namesAndValues[index], namesAndValues[index+1]))
	}
	set := w.addRooted("IFCPROPERTYSET", setName, "(%s)", strings.Join(properties, ","))
	w.addRooted("IFCRELDEFINESBYPROPERTIES", "", "(%s),%s", object, set)
}

func formatReals(values ...float64) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = strings.TrimRight(strconv.FormatFloat(value, 'f', 4, 64), "0")
	}
	return strings.Join(texts, ",")
}
