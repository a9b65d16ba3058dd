package devserver

// samplesDirectory is relative to the module root, which is the working directory of `go -C server run`.
const samplesDirectory = "dev/samples"

// sample is one file in samplesDirectory.
type sample struct {
	fileName  string
	modelName string
}

// samples is the library of the demo login, in the order in which the app lists it.
var samples = []sample{
	{fileName: "gearbox.step", modelName: "Reduction gearbox"},
	{fileName: "house.ifc", modelName: "Garden house"},
	{fileName: "floor-plan.dxf", modelName: "Ground floor plan"},
	{fileName: "drawing-set.pdf", modelName: "Planning set"},
}
