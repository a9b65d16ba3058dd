package convert

// The headings under which the app lists the formats.
const (
	categoryExchange = "CAD exchange"
	categoryMesh     = "Meshes and scenes"
	categoryBundle   = "Assemblies"
)

// formats is the registry. Where formats share an extension, the first is the default.
var formats = []format{}
