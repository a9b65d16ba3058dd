package objectmodel

// maxInheritanceDepth bounds the walk up the base classes, which a corrupt file can make cyclic.
const maxInheritanceDepth = 32

type class struct {
	name        string
	base        *class
	objectCount int
	// getStrings returns the strings that the records of the class share.
	getStrings func() []string
}

func (c *class) derivesFrom(name string) bool {
	for depth := 0; c != nil && depth < maxInheritanceDepth; c, depth = c.base, depth+1 {
		if c.name == name {
			return true
		}
	}
	return false
}

// readClasses reads the class table of NX 12 and later.
func readClasses(input FieldReader, classCount int, hasMembers bool) []class {
	const signatureSize = 8
	for range input.CheckCount(input.ReadNumber(), 2) {
		input.readText()   // Library name.
		input.ReadNumber() // Library version.
	}
	classes := make([]class, input.CheckCount(classCount, signatureSize))
	for index := range classes {
		input.ReadNumber() // Library index.
		classes[index].name = input.readText()
		input.ReadNumber() // Class version.
		classes[index].base = getElement(classes, input.ReadNumber())
		input.Skip(signatureSize)
	}
	if hasMembers {
		for range input.CheckCount(input.ReadNumber(), 3) {
			input.ReadNumber() // Class index.
			input.readText()   // Member name.
			input.ReadNumber() // Member version.
		}
	}
	for index := range classes {
		classes[index].objectCount = input.ReadNumber()
	}
	return classes
}

// readLegacyClasses reads the class table of NX 11 and earlier.
func readLegacyClasses(input FieldReader, classCount int, hasMembers bool) []class {
	readName := func() string { return string(input.ReadBytes(int(input.ReadUint16()))) }
	skipLibrary := func() {
		input.Skip(1) // Declaration tag.
		readName()
		input.Skip(4) // Library version.
	}
	classes := make([]class, input.CheckCount(classCount, 16))
	for index := range classes {
		classes[index].base = getElement(classes, int(input.ReadInt16()))
	}
	for index := range classes {
		skipLibrary()
		classes[index].name = readName()
		input.Skip(4) // Class version.
	}
	if hasMembers {
		input.Skip(len("opt_att"))
		for range input.ReadCount(1) {
			skipLibrary()
			readName()    // Class name.
			readName()    // Member name.
			input.Skip(4) // Member version.
		}
	}
	for index := range classes {
		classes[index].objectCount = int(input.ReadInt32())
	}
	return classes
}

// readSharedStrings reads the first of the two string lists in the data of a class.
func readSharedStrings(input FieldReader) []string {
	stringCount := input.ReadNumber()
	input.ReadNumber() // Length of the second list.
	table := make([]string, input.CheckCount(stringCount, 2))
	for index := range table {
		table[index] = input.readText()
	}
	return table
}
